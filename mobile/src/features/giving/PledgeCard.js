import { formatPercent, formatRange } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { dotted, locale, money } from '../../shared/format.js';
import { Card, ProgressBar, Text } from '../../shared/ui/index.js';

function standingOf({ pledge, target, remaining, ahead, stage }) {
  if (target === 0) return { value: 'No income yet', valueTone: 'muted' };
  const isGrowing = pledge.percent && stage === 'running';
  if (remaining <= 0) return { value: isGrowing ? 'Up to date' : 'Fulfilled', valueTone: 'positive' };
  const value = `${money(remaining, pledge.currency)} ${stage === 'ended' ? 'short' : 'to go'}`;
  return { value, valueTone: ahead < 0 ? 'warning' : 'primary' };
}

function paceOf({ pledge, ahead, remaining, stage }) {
  if (pledge.archived) return 'archived';
  if (stage !== 'running') return stage === 'ended' ? 'ended' : 'not started';
  if (pledge.percent) return `${formatPercent(pledge.percent, { locale })} of the income so far`;
  if (remaining <= 0) return null;
  if (ahead === 0) return 'on pace';
  return `${money(Math.abs(ahead), pledge.currency)} ${ahead > 0 ? 'ahead of' : 'behind'} an even pace`;
}

/** Opens its pledge, unless it is `still`. */
export function PledgeCard({ progress, still }) {
  const navigation = useNavigation();
  const { pledge, given, target, expected, stage, privateMinor, privateIncome } = progress;
  const format = (minor) => money(minor, pledge.currency);
  const shareOf = (minor) => (target > 0 ? Math.min(1, Math.max(0, minor / target)) : 0);
  const isShared = pledge.visibility === 'shared';
  const facts = dotted(
    target > 0 ? `${format(given)} of ${format(target)}` : `${format(given)} given`,
    formatRange(pledge.start, pledge.end, { locale }),
    paceOf(progress),
  );
  const onlyYours = [
    privateMinor !== 0 && `${format(privateMinor)} of gifts`,
    privateIncome !== 0 && `${format(privateIncome)} of income`,
  ].filter(Boolean);

  return (
    <Card
      icon={isShared ? '🎯' : '🔒'}
      title={pledge.name}
      {...standingOf(progress)}
      onPress={still ? undefined : () => navigation.push('Pledge', { id: pledge.id })}
    >
      <ProgressBar
        label={`Given toward ${pledge.name}`}
        tone="positive"
        value={shareOf(given)}
        marker={stage === 'running' && !pledge.percent ? shareOf(expected) : undefined}
      />
      <Text variant="caption" tone="muted">
        {facts}
      </Text>
      {isShared && onlyYours.length > 0 && (
        <Text
          variant="caption"
          tone="muted"
        >{`🔒 Includes ${onlyYours.join(' and ')} that only you see`}</Text>
      )}
    </Card>
  );
}
