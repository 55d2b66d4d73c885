import { periodProgress, sum } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { dotted, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Text } from '../../shared/ui/index.js';
import { BudgetBar } from './BudgetBar.js';
import {
  budgetIcon,
  budgetTitle,
  describeDaysToGo,
  describeLeft,
  describePeriod,
  toneOf,
  warningOf,
} from './describe.js';

export function BudgetCard({ standing, bills = [], today }) {
  const navigation = useNavigation();
  const { budget, period, spent, available, left, onlyMine, otherCurrencies } = standing;
  const amount = (minor) => money(minor, budget.currency);
  const progress = budget.archived ? null : periodProgress(standing, today);
  const toCome = sum(bills.map(({ minor }) => minor));
  const others = otherCurrencies.map(({ minor, currency }) => money(minor, currency)).join(', ');

  return (
    <Card
      icon={budgetIcon(budget, useDirectory().find)}
      title={budgetTitle(budget)}
      value={describeLeft(left, budget.currency)}
      valueTone={toneOf(standing)}
      onPress={() => navigation.navigate('Budget', { id: budget.id })}
    >
      <Text variant="caption" tone="muted">
        {dotted(
          describePeriod(period),
          budget.archived && 'Archived',
          today < period.from && 'Not started',
          progress && describeDaysToGo(progress.daysToGo),
          progress && warningOf(standing),
        )}
      </Text>
      <BudgetBar standing={standing} progress={progress} />
      <Text variant="caption" tone="muted">
        {dotted(
          `${amount(spent)} of ${amount(available)}`,
          progress?.perDay > 0 && progress.daysToGo > 1 && `${amount(progress.perDay)} a day`,
          toCome > 0 && `${amount(toCome)} still to come`,
          onlyMine !== 0 && `includes ${amount(onlyMine)} that only you see`,
          others && `and ${others}, not added`,
        )}
      </Text>
    </Card>
  );
}
