import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standingsAfter } from '@household-budget/entities';
import { assertHas, assertRefused, make } from '../../../../server/testing/index.js';
import { remove } from '../../shared/store/changes.js';
import { openPhone } from '../../shared/testing/phone.js';
import { listBudgets, loadBudget, lookBack } from './api.js';
import { startHousehold } from './testing/household.js';
import { beginSuccessor, changeLimit, moveBetween, otherHalfOf } from './writes.js';

const { DAY } = make;

test('periods have exact edges, and a new limit leaves the past alone', async (t) => {
  const { phone, spend, keep, standing } = await startHousehold(t);
  const [monthly, weekly] = [await keep(), await keep({ period: 'week', start: '2027-01-04' })];
  await spend({ food: '305' }, { date: '2027-01-31' });
  await spend({ food: '15' }, { date: '2027-01-10' });
  await spend({ food: '40' }, { date: '2027-03-31' });
  await spend({ food: '5' }, { date: '2027-04-01' });
  await changeLimit(phone.store, await standing(monthly, '2027-02-01'), '350', 'onward');

  assertHas(await standing(monthly, '2027-01-15'), { limit: 30_000, left: -2000 });
  assertHas(await standing(monthly, '2027-04-30'), { limit: 35_000, spent: 500 });
  assertHas(await standing(weekly, '2027-01-10'), {
    spent: 1500,
    period: { index: 0, from: '2027-01-04', to: '2027-01-10' },
  });
  const { periods, average } = await lookBack(phone.store, monthly, '2027-04-02');
  assert.deepEqual([...periods.map(({ spent }) => spent), average], [32_000, 0, 4000, 12_000]);
});

test('only the matching part of real spending counts, once', async (t) => {
  const { phone, joint, euros, ids, spend, keep, standing } = await startHousehold(t);
  const food = await keep({ scope: 'category', scopeId: ids.food, categoryIds: [ids.food, ids.snacks] });
  const allButHome = await keep({ exceptCategoryIds: [ids.home] });
  const split = await spend({ food: '50', snacks: '10', home: '30' });
  await spend({ food: '6' }, { isRefund: true });
  await spend({ food: '18' }, { accountId: euros.id, currency: 'EUR' });
  await spend({ food: '7' }, { isGiving: true, noCash: true });
  await phone.save('entry', make.expense(joint, { amount: '2' }));
  await phone.save('entry', make.expense(joint, { isCorrection: true }));
  await phone.save('entry', make.transfer(joint, await phone.save('account', make.account('shared'))));
  await phone.save('entry', make.lending(joint, await phone.save('loan', make.loan(joint))));
  await phone.save('category', { ...(await phone.store.get(ids.food)), archived: true });

  assertHas(await standing(food), { spent: 5400, otherCurrencies: [{ currency: 'EUR', minor: 1800 }] });
  assertHas(await standing(allButHome), { spent: 5600 });
  await phone.store.save([remove('entry', split)], { label: 'Delete' });
  assertHas(await standing(food), { spent: -600 });
});

test('private spending moves a shared budget on one phone, until its account is shared', async (t) => {
  const { phone, member, secret, spend, keep, standing } = await startHousehold(t);
  const budget = await keep({ start: '2027-02-01', rollover: 'surplus' });
  await keep({ visibility: 'private' });
  await spend({ food: '100' });
  await spend({ food: '45' }, { accountId: secret.id });
  await spend({ food: '20' }, { accountId: secret.id, date: '2027-02-03' });
  await phone.store.sync();
  const { store } = await openPhone(member);

  assertHas(await standing(budget), {
    spent: 14_500,
    onlyMine: 4500,
    left: 43_500,
    others: { spent: 10_000, carried: 30_000, left: 50_000 },
  });
  assertHas(await loadBudget(store, budget.id, DAY), {
    spent: 10_000,
    onlyMine: 0,
    left: 50_000,
    others: null,
  });
  assert.equal((await listBudgets(store, DAY)).length, 1);

  for (const [visibilityWas, visibility, left] of [
    ['private', 'shared', 43_500],
    ['shared', 'private', 50_000],
  ]) {
    await phone.store.saveOnline([{ type: 'account', record: { ...secret, visibility }, visibilityWas }]);
    await store.sync();
    assertHas(await loadBudget(store, budget.id, DAY), { left, onlyMine: 0 });
  }
  assert.deepEqual(await store.select(`SELECT * FROM day_totals WHERE day < '2027-03'`), []);
});

test('the entry form counts an edited entry once, even when it moves to another period', async (t) => {
  const { phone, ids, spend, keep } = await startHousehold(t);
  await keep({ scope: 'category', scopeId: ids.food, start: '2027-02-01', rollover: 'both' });
  const saved = await spend({ food: '60', home: '30' }, { date: '2027-02-10' });
  async function leftAfter(changes) {
    const entry = { ...saved, ...changes };
    const standings = await listBudgets(phone.store, entry.date, { withoutEntryId: entry.id });
    return standingsAfter(standings, entry).map(({ left }) => left);
  }
  assert.deepEqual(await leftAfter({}), [24_000]);
  assert.deepEqual(await leftAfter({ date: DAY }), [54_000]);
  assert.deepEqual(await leftAfter({ isRefund: true }), [36_000]);
  assert.deepEqual(await leftAfter({ splits: [{ categoryId: ids.home, amount: '90' }] }), []);
  assert.deepEqual(await leftAfter({ kind: 'income' }), []);
});

test('a move is one Save, and does not name a private budget', async (t) => {
  const { phone, keep, standing } = await startHousehold(t);
  const [shared, own] = [await keep(), await keep({ name: 'Ring', visibility: 'private' })];
  await phone.store.sync();
  await moveBetween(phone.store, own, shared, 1250, DAY);
  assert.equal(phone.store.outbox.get().length, 1);

  const { available, moves } = await standing(shared);
  assert.deepEqual([available, moves[0].note], [31_250, 'From another budget']);
  assertHas(await standing(own), { available: 28_750 });
  assertHas(await otherHalfOf(phone.store, moves[0]), { budgetId: own.id, amount: '-12.50' });
});

test('a period lists what an income put into it, and knows which spending paid a bill', async (t) => {
  const { phone, joint, spend, keep, standing } = await startHousehold(t);
  const budget = await keep({ limit: '0' });
  const income = await phone.save('entry', make.income(joint));
  await phone.save('budgetMove', make.budgetMove(budget, { entryId: income.id }));
  const bill = await phone.save('plannedPayment', make.plannedPayment(joint));
  await spend({ home: '30' }, { plannedPaymentId: bill.id });
  await spend({ food: '4' });

  const { available, moves, byDay } = await standing(budget);
  assert.deepEqual([available, moves[0].entryId], [500, income.id]);
  assert.deepEqual(byDay, [
    { date: DAY, isBill: 1, minor: 3000 },
    { date: DAY, isBill: 0, minor: 400 },
  ]);
});

test('a successor takes over what was left and the plans that fund it', async (t) => {
  const { phone, joint, spend, keep, standing } = await startHousehold(t);
  const saved = await keep({ start: '2027-02-01', rollover: 'surplus' });
  const plan = await phone.save(
    'incomePlan',
    make.incomePlan(joint, { rules: [make.rule('budget', saved)] }),
  );
  await spend({ food: '260' }, { date: '2027-02-10' });
  await spend({ food: '250' }, { date: '2027-03-14' });
  const id = await beginSuccessor(phone.store, saved, { ...saved, period: 'week' }, DAY);
  assertHas(await phone.store.sync(), { phase: 'synced' });

  assertHas(await standing(saved, '2027-02-10'), { left: 4000 });
  assertHas(await phone.store.get(saved.id), { end: '2027-03-14' });
  assertHas(await standing({ id }), { carried: 9000, period: { index: 0, from: DAY, to: '2027-03-21' } });
  assert.equal((await phone.store.get(plan.id)).rules[0].targetId, id);
});

test('a fortnight runs on until its successor begins, and hands on what it ends with', async (t) => {
  const { phone, spend, keep, standing } = await startHousehold(t);
  const saved = await keep({
    period: 'custom',
    start: '2027-02-26',
    end: '2027-03-11',
    repeats: true,
    rollover: 'both',
  });
  const monthly = { ...saved, period: 'month', start: '2027-02-25', end: null, repeats: false };
  const id = await beginSuccessor(phone.store, saved, monthly, DAY);
  assertHas(await phone.store.sync(), { phase: 'synced' });
  const running = async (day) => (await listBudgets(phone.store, day)).map(({ budget }) => budget.id);
  assert.deepEqual([await running('2027-03-24'), await running('2027-03-25')], [[saved.id], [id]]);

  await spend({ food: '620' }, { date: '2027-03-24' });
  assertHas(await standing(saved), {
    left: -2000,
    period: { index: 1, from: '2027-03-12', to: '2027-03-24' },
  });
  assertHas(await standing({ id }, '2027-03-25'), { carried: -2000, left: 28_000 });

  const second = await phone.store.get(id);
  const third = await beginSuccessor(phone.store, second, { ...second, period: 'week' }, '2027-04-29');
  await spend({ food: '5' }, { date: '2027-03-01' });
  assertHas(await standing({ id: third }, '2027-04-29'), { carried: 57_500 });
  await phone.save('budget', { ...second, rollover: 'none', end: '2027-04-28' });
  assertHas(await standing({ id: third }, '2027-04-29'), { carried: 0 });
});

test('a successor that leaves the household without its predecessor keeps running', async (t) => {
  const { member } = await startHousehold(t);
  const before = await member.save('budget', make.budget('private', { end: '2027-02-28' }));
  const after = await member.save(
    'budget',
    make.budget('private', { start: '2027-03-01', predecessorId: before.id }),
  );
  await member.delete('budget', before);
  await member.request('DELETE', `/household/members/${member.member.id}`);
  assertHas(await member.view(after), { archived: false, predecessorId: null });
});

test('what is written or offered for a shared budget gives away no private spending', async (t) => {
  const { phone, member, secret, spend, keep, standing } = await startHousehold(t);
  const saved = await keep({ start: '2027-02-01', rollover: 'both' });
  await spend({ food: '90' }, { date: '2027-02-10' });
  await spend({ food: '33' }, { date: '2027-02-11', accountId: secret.id });
  assertHas(await lookBack(phone.store, saved, DAY), { onlyMine: 3300, average: 3000 });
  assertHas(await lookBack(phone.store, { ...saved, visibility: 'private' }, DAY), { average: 4100 });

  const id = await beginSuccessor(phone.store, saved, { ...saved, period: 'week' }, DAY);
  await phone.store.sync();
  assertHas(await loadBudget((await openPhone(member)).store, id, DAY), { carried: 51_000 });
  assertHas(await standing({ id }), { carried: 47_700, others: { spent: 0, carried: 51_000, left: 81_000 } });
});

test('moves with neighbouring ids from another client are not taken for two halves', async (t) => {
  const { phone, keep } = await startHousehold(t);
  const moveTo = async (digit) =>
    phone.save(
      'budgetMove',
      make.budgetMove(await keep(), { id: `00000000-0000-4000-8000-00000000000${digit}` }),
    );
  await moveTo(2);
  assert.equal(await otherHalfOf(phone.store, await moveTo(3)), null);
});

test('bad input is refused by the phone beside its field, and by the server with 422', async (t) => {
  const { owner, keep } = await startHousehold(t);
  const mistakes = [
    [{ end: '2026-12-31' }, 'end', /before the start/],
    [{ period: 'custom' }, 'end', /needs an end/],
    [{ limit: '-1' }, 'limit', /cannot be negative/],
    [{ scope: 'category', scopeId: crypto.randomUUID() }, 'scopeId', /not found/],
  ];
  for (const [fields, field, message] of mistakes) {
    await assert.rejects(keep(fields), { field, message });
    assertRefused(await owner.push([owner.change('budget', make.budget('shared', fields))]), 422);
  }
});
