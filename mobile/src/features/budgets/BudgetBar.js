import { ProgressBar } from '../../shared/ui/index.js';
import { toneOf } from './describe.js';

/** Spent against available. The reader's private part is hatched, and a tick marks today. */
export function BudgetBar({ standing, progress }) {
  const { budget, spent, available, left, onlyMine } = standing;
  const whole = Math.max(available, spent, 1);
  return (
    <ProgressBar
      label={`${budget.name}, share spent`}
      tone={toneOf(standing)}
      value={left < 0 ? 1 : spent / whole}
      hatched={onlyMine / whole}
      marker={progress?.elapsed}
    />
  );
}
