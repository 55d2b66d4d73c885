import { budgetSuccession, fromMinor, nearestPeriod, withLimit } from '@household-budget/entities';
import { newId, put, saveWithVisibility } from '../../shared/store/changes.js';

const moveOf = (budget, minor, date, note, id) =>
  put('budgetMove', { id, budgetId: budget.id, amount: fromMinor(minor, budget.currency), date, note });

export const saveBudget = (store, budget, saved) => saveWithVisibility(store, 'budget', budget, saved);

export const setArchived = (store, budget, archived) => saveBudget(store, { ...budget, archived }, budget);

export const changeLimit = (store, { budget, period }, limit, reach) =>
  saveBudget(store, withLimit(budget, limit, reach, period), budget);

/** A private budget's name stays out of notes, which others may see now or later. */
const nameOf = ({ name, visibility }) => (visibility === 'shared' ? name : 'another budget');

// The two halves of a move have ids that differ in their last bit, so each finds the other with no link.
const twinIdOf = (id) => id.slice(0, -1) + (parseInt(id.at(-1), 16) ^ 1).toString(16);

/** The other half of a move between two budgets, if the reader has it. Another client's ids may just run on. */
export async function otherHalfOf(store, move) {
  const twin = await store.get(twinIdOf(move.id));
  const isOpposite = twin?.amount === `-${move.amount}` || move.amount === `-${twin?.amount}`;
  return isOpposite && twin.budgetId && twin.budgetId !== move.budgetId ? twin : null;
}

/** Moves `minor` between two budgets of one currency, in their periods nearest to `day`, as one Save. */
export function moveBetween(store, source, target, minor, day) {
  const dayIn = (budget) => {
    const { from, to } = nearestPeriod(budget, day);
    return [from, day, to].sort()[1];
  };
  const id = newId();
  return store.save(
    [
      moveOf(source, -minor, dayIn(source), `To ${nameOf(target)}`, id),
      moveOf(target, minor, dayIn(target), `From ${nameOf(source)}`, twinIdOf(id)),
    ],
    { label: `Move to ${target.name}` },
  );
}

/** Points the income plans that fund `saved`, and its moves from then on, at its successor. */
async function handOver(store, saved, successor) {
  const moves = (await store.linkedTo([saved.id], 'budgetMove'))
    .filter(({ date }) => date >= successor.start)
    .map((move) => put('budgetMove', { ...move, budgetId: successor.id }));
  const retarget = (rule) => (rule.targetId === saved.id ? { ...rule, targetId: successor.id } : rule);
  const plans = [];
  for (const plan of await store.linkedTo([saved.id], 'incomePlan')) {
    const { mayChange } = await store.permissionsOf(plan.id);
    if (mayChange) plans.push(put('incomePlan', { ...plan, rules: plan.rules.map(retarget) }));
  }
  return [...moves, ...plans];
}

/** Ends `saved` and begins `edited` as a new budget. Gives the new id. */
export async function beginSuccessor(store, saved, edited, today) {
  const before = { ...saved, visibility: edited.visibility };
  if (before.visibility !== saved.visibility) await saveBudget(store, before, saved);
  const succession = budgetSuccession(before, edited, today);
  const successor = { ...succession.successor, id: newId() };
  await store.save(
    [put('budget', succession.ended), put('budget', successor), ...(await handOver(store, saved, successor))],
    { label: successor.name },
  );
  return successor.id;
}
