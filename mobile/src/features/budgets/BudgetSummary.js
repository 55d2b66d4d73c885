import { periodProgress, sum } from '@household-budget/entities';
import { dotted, money } from '../../shared/format.js';
import { Figure, Figures, Notice, Text } from '../../shared/ui/index.js';
import { BudgetBar } from './BudgetBar.js';
import { describeDaysToGo, describeLeft, toneOf, warningOf } from './describe.js';

/** "$560.00 limit + $40.00 carried over − $456.50 spent = $143.50 left". */
function arithmeticOf({ budget: { currency }, limit, moved, carried, spent, left }) {
  const term = (minor, ifAdded, ifTaken) =>
    minor !== 0 &&
    `${minor > 0 ? '+' : '−'}\u00a0${money(Math.abs(minor), currency)} ${minor > 0 ? ifAdded : ifTaken}`;
  const terms = [
    `${money(limit, currency)} limit`,
    term(moved, 'moved in', 'moved out'),
    term(carried, 'carried over', 'overspent before'),
    term(-spent, 'refunded', 'spent'),
    `=\u00a0${describeLeft(left, currency)}`,
  ];
  return terms.filter(Boolean).join(' ');
}

/** The figures of one period, and what they leave out. `openEntries(changes)` lists the entries behind one. */
export function BudgetSummary({ standing, bills, today, openEntries }) {
  const { budget, available, spent, left, onlyMine, others, otherCurrencies, unsharedIds } = standing;
  const amount = (minor) => money(minor, budget.currency);
  const progress = periodProgress(standing, today);
  const toCome = sum(bills.map(({ minor }) => minor));
  const show = (changes) => ({ label: 'Show', onPress: () => openEntries(changes) });

  return (
    <>
      <Figures>
        <Figure label="Available" tone="primary" value={amount(available)} />
        <Figure label="Spent" value={amount(spent)} onPress={() => openEntries()} />
        <Figure
          label={left < 0 ? 'Over' : 'Left'}
          tone={toneOf(standing)}
          value={amount(Math.abs(left))}
          onPress={() => openEntries()}
        />
      </Figures>
      <BudgetBar standing={standing} progress={progress} />
      <Text variant="caption" tone="muted" align="center">
        {arithmeticOf(standing)}
      </Text>
      {progress && (
        <Text variant="label" align="center">
          {dotted(
            warningOf(standing),
            describeDaysToGo(progress.daysToGo),
            progress.perDay > 0 && progress.daysToGo > 1 && `${amount(progress.perDay)} a day`,
          )}
        </Text>
      )}
      {toCome > 0 && (
        <Notice icon="⏳" tone={toCome > left ? 'warning' : 'primary'}>
          {`${amount(toCome)} in bills still to come. After them: ${describeLeft(left - toCome, budget.currency)}.`}
        </Notice>
      )}
      {others && (
        <Notice icon="🔒" action={onlyMine !== 0 && show({ accountIds: unsharedIds })}>
          {onlyMine !== 0
            ? `Includes ${amount(onlyMine)} that only you see. `
            : 'What is carried over counts spending that only you see. '}
          {`Everyone else sees ${amount(others.spent)} spent and ${describeLeft(others.left, budget.currency)}.`}
        </Notice>
      )}
      {otherCurrencies.map(({ currency, minor }) => (
        <Notice key={currency} icon="💱" action={show({ currency })}>
          {`${money(minor, currency)} was spent in another currency, and is not added.`}
        </Notice>
      ))}
    </>
  );
}
