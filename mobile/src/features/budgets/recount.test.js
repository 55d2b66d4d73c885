import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, periodsBetween, sum } from '@household-budget/entities';
import * as fc from 'fast-check';
import { assertHas, make } from '../../../../server/testing/index.js';
import { remove } from '../../shared/store/changes.js';
import { sumEntries } from '../entries/api.js';
import { listBudgets } from './api.js';
import { entriesBehind } from './sums.js';
import { startHousehold } from './testing/household.js';

const cents = (amount) => Math.round(Number(amount) * 100);

/** Walks every period over every entry, with none of the app's sums. */
function recount(budget, lastIndex, { entries, moves, parentOf, secret }) {
  const isUnder = (id, ids) => ids.includes(id) || ids.includes(parentOf[id]);
  const matches = (id) =>
    (budget.scope !== 'category' || isUnder(id, [budget.scopeId])) &&
    (budget.categoryIds.length === 0 || isUnder(id, budget.categoryIds)) &&
    !isUnder(id, budget.exceptCategoryIds);
  const amountOf = (entry) =>
    sum(
      (entry.splits.length > 0 ? entry.splits : [entry])
        .filter(({ categoryId }) => matches(categoryId))
        .map(({ amount }) => cents(amount)),
    ) * (entry.isRefund ? -1 : 1);

  let figures = { left: 0 };
  for (const { from, to } of periodsBetween(budget, 0, lastIndex)) {
    const within = ({ date }) => from <= date && date <= to;
    const counted = entries.filter(
      (entry) =>
        within(entry) &&
        entry.currency === 'USD' &&
        (budget.scope !== 'member' || entry.memberId === budget.scopeId),
    );
    const spent = sum(counted.map(amountOf));
    const carried = { none: 0, surplus: Math.max(0, figures.left), both: figures.left }[budget.rollover];
    const moved = sum(
      moves.filter((move) => move.budgetId === budget.id && within(move)).map(({ amount }) => cents(amount)),
    );
    const onlyMine = sum(counted.filter(({ accountId }) => accountId === secret.id).map(amountOf));
    figures = { spent, carried, moved, onlyMine, left: cents(budget.limit) + moved + carried - spent };
  }
  return figures;
}

test('figures equal a naive recount after random edits, deletions, back-dating and category moves', async (t) => {
  const { phone, owner, admin, joint, secret, euros, ids, spend, keep } = await startHousehold(t);
  const { store } = phone;
  const anyDay = fc.integer({ min: 0, max: 110 }).map((days) => addDays('2026-12-20', days));
  const amount = fc.integer({ min: 1, max: 90 }).map(String);
  const someIds = fc.subarray(Object.values(ids), { maxLength: 2 });
  const anyBudget = fc.tuple(
    fc.constantFrom(
      {},
      { scope: 'member', scopeId: admin.member.id },
      { scope: 'category', scopeId: ids.food },
    ),
    fc.constantFrom(
      { start: '2026-12-31' },
      { period: 'week' },
      { period: 'year' },
      { end: '2027-02-10' },
      { period: 'custom', end: '2027-01-14', repeats: true },
    ),
    fc.oneof(
      fc.constant({}),
      fc.record({ categoryIds: someIds, exceptCategoryIds: someIds }),
      fc.record({ exceptCategoryIds: someIds }),
    ),
    fc.record({ rollover: fc.constantFrom('none', 'surplus', 'both'), limit: amount }),
  );
  const anyStep = fc.record({
    action: fc.constantFrom('add', 'add', 'add', 'edit', 'edit', 'delete', 'move', 'reparent', 'sync'),
    pick: fc.nat(),
    parts: fc.record(
      { food: amount, snacks: amount, home: amount },
      { requiredKeys: [], noNullPrototype: true },
    ),
    account: fc.constantFrom(joint, joint, secret, euros),
    memberId: fc.constantFrom(owner.member.id, admin.member.id),
    isRefund: fc.constantFrom(false, false, false, true),
    date: anyDay,
    today: anyDay,
  });

  const budgets = [];
  for (const parts of fc.sample(anyBudget, { seed: 4, numRuns: 24 }))
    budgets.push(await keep(Object.assign({}, ...parts)));
  const world = { entries: [], moves: [], parentOf: { [ids.snacks]: ids.food }, secret };

  async function take({ action, pick, parts, account, memberId, isRefund, date }) {
    const [taken] = ['edit', 'delete'].includes(action)
      ? world.entries.splice(pick % world.entries.length, 1)
      : [];
    if (action === 'sync') return store.sync();
    if (action === 'delete') return taken && store.save([remove('entry', taken)], { label: 'Delete' });
    if (action === 'move')
      return world.moves.push(
        await phone.save('budgetMove', make.budgetMove(budgets[pick % budgets.length], { date })),
      );
    if (action === 'reparent') {
      world.parentOf[ids.snacks] = [ids.food, ids.home, null][pick % 3];
      return phone.save('category', {
        ...(await store.get(ids.snacks)),
        parentId: world.parentOf[ids.snacks],
      });
    }
    const fields = { accountId: account.id, currency: account.currency, memberId, isRefund, date };
    const uncategorised = Object.keys(parts).length === 0 && { amount: '7' };
    return world.entries.push(
      await spend(parts, { ...fields, ...uncategorised, ...(taken && { id: taken.id }) }),
    );
  }

  for (const step of fc.sample(anyStep, { seed: 4, numRuns: 90 })) {
    await take(step);
    const standings = await listBudgets(store, step.today, { phases: ['upcoming', 'running', 'ended'] });
    assert.equal(standings.length, budgets.length);
    for (const standing of standings) {
      assertHas(standing, recount(standing.budget, standing.period.index, world));
      const behind = await sumEntries(store, entriesBehind(standing));
      assert.equal(behind[0]?.minor ?? 0, standing.spent);
    }
  }
});
