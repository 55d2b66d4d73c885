import { countOf, formatPercent, minorIn, moneyGifts } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { dotted, locale, money, today } from '../../shared/format.js';
import { Figure, Figures, HeroCard, Text } from '../../shared/ui/index.js';
import { useRangeName } from './hooks.js';
import { IN_KIND } from './labels.js';

/** A year that is still running is held against the same part of the year before. */
function comparison({ minor, currency, before }, range, nameOf) {
  if (!before?.whole || range.from > today()) return null;
  const then = range.to > today() ? 'this time last year' : nameOf(before.range);
  const change = minor - before.soFar;
  if (change === 0) return `the same as ${then}`;
  return `${money(Math.abs(change), currency)} ${change > 0 ? 'more' : 'less'} than ${then}`;
}

/** One currency's total, with the `others` beneath it. */
export function YearTotal({ total, others, range, onRange }) {
  const [navigation, nameOf] = [useNavigation(), useRangeName()];
  const { currency, minor, inKindMinor, income, before } = total;

  const privateMinor = minorIn(moneyGifts(total.gifts).filter(({ isPrivate }) => isPrivate));
  const opens = (narrowing) => () => navigation.push('Gifts', { ...range, currency, ...narrowing });
  const facts = dotted(
    countOf(total.count, 'gift'),
    income > 0 && minor > 0 && `${formatPercent((100 * minor) / income, { locale, decimals: 1 })} of income`,
    comparison(total, range, nameOf),
  );
  const hasBefore = Boolean(before?.whole);

  return (
    <>
      <HeroCard
        label={`Given in ${nameOf(range)}`}
        value={money(minor, currency, { style: 'code' })}
        detail={facts}
        onPress={opens()}
      >
        {privateMinor !== 0 && (
          <Text variant="caption">{`🔒 Includes ${money(privateMinor, currency)} that only you see`}</Text>
        )}
        {others
          .filter((other) => other.minor !== 0)
          .map((other) => (
            <Text key={other.currency} variant="heading">
              {money(other.minor, other.currency, { style: 'code' })}
            </Text>
          ))}
      </HeroCard>
      {(hasBefore || inKindMinor !== 0) && (
        <Figures>
          {hasBefore && (
            <Figure
              label={`All of ${nameOf(before.range)}`}
              value={money(before.whole, currency)}
              onPress={() => onRange(before.range)}
            />
          )}
          {inKindMinor !== 0 && (
            <Figure
              label={IN_KIND}
              value={money(inKindMinor, currency)}
              onPress={opens({ only: 'inKind' })}
            />
          )}
        </Figures>
      )}
    </>
  );
}
