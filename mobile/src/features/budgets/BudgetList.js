import { EmptyState, Gradually, Loaded, Text } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { BudgetCard } from './BudgetCard.js';
import { useBillsToCome, useBudgets } from './hooks.js';

const inScope = (standings, scope) => standings.filter(({ budget }) => !scope || budget.scope === scope);

/** The budgets that are running or about to, in one `scope` or all. */
export function BudgetList({ scope }) {
  const today = useToday();
  // Home has the running ones loaded already.
  const queries = [useBudgets(today), useBudgets(today, { phases: ['upcoming'] })];
  const standings = inScope(
    queries.flatMap(({ data = [] }) => data),
    scope,
  );
  const billsFor = useBillsToCome(standings);
  const empty = scope ? (
    <EmptyState icon="🔍" title="No budgets of this kind" message="Choose All to see the others." />
  ) : (
    <EmptyState
      icon="🎯"
      title="No budgets yet"
      message="Set a limit for a category, a person or the whole household, and see what is left as you spend."
    />
  );
  return (
    <Loaded query={queries}>
      {() => (
        <Gradually first={5}>
          {standings.length === 0 && empty}
          {standings.map((standing) => (
            <BudgetCard key={standing.budget.id} {...{ standing, today }} bills={billsFor(standing)} />
          ))}
        </Gradually>
      )}
    </Loaded>
  );
}

export function FinishedBudgets({ scope }) {
  const today = useToday();
  return (
    <Loaded query={useBudgets(today, { phases: ['ended', 'archived'] })}>
      {(standings) =>
        inScope(standings, scope).length === 0 ? (
          <Text tone="muted">None has ended or been archived.</Text>
        ) : (
          inScope(standings, scope).map((standing) => (
            <BudgetCard key={standing.budget.id} {...{ standing, today }} />
          ))
        )
      }
    </Loaded>
  );
}
