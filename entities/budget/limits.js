import { addDays } from '../dates/days.js';

/** The limit of the period that starts on `from`, as a decimal string. */
export function limitFrom({ limit, limitChanges }, from) {
  let inForce = { from: '', limit };
  for (const change of limitChanges) if (change.from <= from && change.from >= inForce.from) inForce = change;
  return inForce.limit;
}

/** The budget with a new limit, which reaches one `period`, from that period `onward`, or `always`. */
export function withLimit(budget, limit, reach, period) {
  if (reach === 'always') return { ...budget, limit, limitChanges: [] };
  const next = addDays(period.to, 1);
  const before = budget.limitChanges.filter(({ from }) => from < period.from);
  const after = [
    { from: next, limit: limitFrom(budget, next) },
    ...budget.limitChanges.filter(({ from }) => from > next),
  ];
  const limitChanges = [...before, { from: period.from, limit }, ...(reach === 'period' ? after : [])];
  return { ...budget, limitChanges };
}
