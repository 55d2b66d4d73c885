// Which income plans and targets a person is offered.
import { isWithinRole } from '../access/permissions.js';
import { budgetPhase } from '../budget/periods.js';
import { targetCurrencyOf } from './record.js';

/** Whether `writer` can pay into a rule's pocket or budget on `day`. */
export function takesMoney({ targetType, targetId }, day, writer, find) {
  const target = find(targetId);
  if (!target) return false;
  if (targetType === 'budget') {
    return budgetPhase(target, day) === 'running' && isWithinRole('budgetMove', {}, writer, find);
  }
  const move = { pocketId: targetId };
  return !find(target.accountId).archived && isWithinRole('pocketMove', move, writer, find);
}

/** The plans that fit an income: those of its account first, then the reader's own for any account. */
export function plansFor({ accountId, currency }, plans, find) {
  const fitting = plans
    .map((plan) => ({ ...plan, rules: plan.rules.filter(({ targetId }) => find(targetId)) }))
    .filter(
      ({ rules }) => rules.length > 0 && rules.every((rule) => targetCurrencyOf(rule, find) === currency),
    );
  return [accountId, null].flatMap((id) => fitting.filter((plan) => plan.accountId === id));
}
