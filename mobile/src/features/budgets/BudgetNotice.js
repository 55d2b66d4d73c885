import { isInPeriod, standingsAfter } from '@household-budget/entities';
import { Notice } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { describeLeft, describePeriod, toneOf } from './describe.js';
import { useBudgets } from './hooks.js';

const SHOWN = 4;

/** For the entry form: what will be left in the budgets that `entry` touches, tightest first. */
export function BudgetNotice({ entry, saved }) {
  const today = useToday();
  const { data = [] } = useBudgets(entry.date || today, { withoutEntryId: saved?.id });
  const touched = standingsAfter(data, entry).sort((a, b) => a.left - b.left);
  if (touched.length === 0) return null;

  const lines = touched.slice(0, SHOWN).map(({ budget, period, left }) => {
    const when = isInPeriod(period, today) ? '' : ` (${describePeriod(period)})`;
    return `${budget.name}${when}: ${describeLeft(left, budget.currency)}${entry.amount ? ' after this' : ''}.`;
  });
  if (touched.length > SHOWN) lines.push(`And ${touched.length - SHOWN} more, with more left.`);
  // A warning at most: real spending is never an error.
  const tone = touched.every((standing) => toneOf(standing) === 'positive') ? 'primary' : 'warning';
  return (
    <Notice icon="🎯" tone={tone}>
      {lines.join('\n')}
    </Notice>
  );
}
