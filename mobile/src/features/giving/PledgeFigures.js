import { formatPercent, listOf, pledgeRange } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { locale, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Figure, Figures, Stack, Text } from '../../shared/ui/index.js';
import { datesOf, kindName } from './labels.js';
import { PledgeCard } from './PledgeCard.js';

function scopeOf(pledge, find) {
  const kinds = listOf(pledge.categoryIds.map((id) => kindName(id, find)));
  return [
    pledge.visibility === 'shared' ? 'Counts everyone’s gifts' : 'Counts only your gifts',
    pledge.recipient && ` to ${pledge.recipient}`,
    kinds && ` in ${kinds}`,
    `, ${datesOf(pledgeRange(pledge), locale)}.`,
  ]
    .filter(Boolean)
    .join('');
}

export function PledgeFigures({ progress }) {
  const [navigation, { find }] = [useNavigation(), useDirectory()];
  const { pledge, given, target, remaining, income, incomeFilter } = progress;
  const format = (minor) => money(minor, pledge.currency);
  const openIncome = () =>
    navigation.push(
      'Entries',
      Object.fromEntries(Object.entries({ ...incomeFilter, flow: 'earned' }).filter(([, is]) => is?.length)),
    );
  return (
    <Stack>
      <Figures>
        <Figure label="Pledged" value={format(target)} tone="primary" />
        <Figure label="Given" value={format(given)} tone="positive" />
        <Figure label={remaining < 0 ? 'Beyond it' : 'Remaining'} value={format(Math.abs(remaining))} />
        {pledge.percent && (
          <Figure
            label={`${formatPercent(pledge.percent, { locale })} of this income`}
            value={format(income)}
            onPress={openIncome}
          />
        )}
      </Figures>
      <PledgeCard progress={progress} still />
      <Text variant="caption" tone="muted">
        {scopeOf(pledge, find)}
      </Text>
    </Stack>
  );
}
