import { nearestPeriodIndex } from '@household-budget/entities';
import { useState } from 'react';
import { BudgetActions } from '../../features/budgets/BudgetActions.js';
import { BudgetBreakdown } from '../../features/budgets/BudgetBreakdown.js';
import { PaceCard, PastPeriodsCard } from '../../features/budgets/BudgetCharts.js';
import { BudgetMoves } from '../../features/budgets/BudgetMoves.js';
import { BudgetSummary } from '../../features/budgets/BudgetSummary.js';
import { budgetTitle, describeCoverage, describePeriod } from '../../features/budgets/describe.js';
import { useBillsToCome, useBudget, useMayKeep } from '../../features/budgets/hooks.js';
import { entriesBehind } from '../../features/budgets/sums.js';
import { LatestEntries } from '../../features/entries/LatestEntries.js';
import { dotted } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Found, Gradually, HeaderButton, Screen, Stepper, Text } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';

function BudgetPeriod({ navigation, standing, today, showDay }) {
  const { find } = useDirectory();
  const { budget, period, previous, next } = standing;
  const mayManage = useMayKeep()(budget);
  const bills = useBillsToCome([standing])(standing);
  const filter = entriesBehind(standing);
  const openEntries = (changes) => navigation.push('Entries', { ...filter, ...changes });
  const stepTo = (other) => other && (() => showDay(other.from));
  const isAway = period.index !== nearestPeriodIndex(budget, today);
  const edit = (
    <HeaderButton label="Edit" onPress={() => navigation.navigate('EditBudget', { id: budget.id })} />
  );

  return (
    <Screen
      title={budgetTitle(budget)}
      headerRight={mayManage && edit}
      footer={mayManage && <BudgetActions {...{ standing, today }} />}
    >
      <Stepper label={describePeriod(period)} onPrevious={stepTo(previous)} onNext={stepTo(next)} />
      <BudgetSummary {...{ standing, bills, today, openEntries }} />
      {isAway && <Button variant="link" label="Back to now" onPress={() => showDay(null)} />}
      <Gradually first={0}>
        <PaceCard {...{ standing, bills, today }} />
        <PastPeriodsCard standing={standing} onChoose={({ from }) => showDay(from)} />
        <BudgetMoves {...{ standing, mayManage }} />
        <BudgetBreakdown {...{ standing, openEntries }} />
        <LatestEntries filter={filter} empty="Nothing was spent in this period." />
      </Gradually>
      <Text variant="caption" tone="muted" align="center">
        {dotted(describeCoverage(budget, find), budget.archived && 'Archived')}
      </Text>
    </Screen>
  );
}

export default function BudgetScreen({ navigation, route }) {
  const today = useToday();
  const [day, showDay] = useState(null);
  return (
    <Found query={useBudget(route.params.id, day ?? today)} noun="budget">
      {(standing) => <BudgetPeriod {...{ navigation, standing, today, showDay }} />}
    </Found>
  );
}
