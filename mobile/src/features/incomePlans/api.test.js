import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allocate, formatMoney, NO_ALLOCATIONS } from '@household-budget/entities';
import { assertRefused, createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { newId, put, remove } from '../../shared/store/changes.js';
import { problemsOn } from '../../shared/testing/household.js';
import { openPhone } from '../../shared/testing/phone.js';
import { loadAllocations, withAllocations, withFind } from './api.js';
import { describeCrossings } from './audience.js';

const format = (minor, currency) => formatMoney(minor, currency, { locale: 'en-US' });

const into = (target, value) => ({
  ...make.rule(target.accountId ? 'pocket' : 'budget', target),
  ...(value.endsWith('%') ? { value: value.slice(0, -1) } : { type: 'fixed', value }),
});

/** Saves as the entry form does, and gives the entry. */
async function record({ store }, fields, wanted) {
  const entry = { id: newId(), ...fields };
  const changes = await withAllocations(store, entry, [put('entry', entry)], wanted, format);
  await store.save(changes, { label: 'Income' });
  return store.get(entry.id);
}

async function sync(...phones) {
  for (const { store } of [...phones, ...phones]) await store.sync();
}

/** What the server says that each pocket or account holds. */
async function holdings(phone, ...records) {
  await sync(phone);
  assert.deepEqual(phone.store.outbox.get(), []);
  const views = await phone.store.getMany(records.map(({ id }) => id));
  return views.map((view) => Number(view.allocated ?? view.balance));
}

/** 10% of what comes into Bank goes to a pocket in Savings, and 100 to one in Bank. */
async function setUp(t) {
  const family = await createFamily(await startTestServer(t));
  const phone = await openPhone(family.owner);
  const open = (name, visibility = 'shared') =>
    phone.save('account', make.account(visibility, { name, openingBalance: '0' }));
  const [bank, savings] = [await open('Bank'), await open('Savings')];
  const holiday = await phone.save('pocket', make.pocket(savings));
  const food = await phone.save('pocket', make.pocket(bank, { name: 'Food' }));
  const plan = await phone.save(
    'incomePlan',
    make.incomePlan(bank, { rules: [into(holiday, '10%'), into(food, '100')] }),
  );
  const pay = make.income(bank, { amount: '1000' });
  const state = (on = phone) => holdings(on, holiday, food, bank, savings);
  await sync(phone);
  return { ...family, phone, open, bank, savings, holiday, food, plan, pay, state };
}

test('allocations are saved, follow an edit, and are deleted and brought back with their income', async (t) => {
  const { phone, pay, state } = await setUp(t);
  const income = await record(phone, pay);
  assert.deepEqual(await state(), [100, 100, 900, 100]);

  const edited = await record(phone, { ...income, amount: '2000', date: '2027-04-01' });
  assert.deepEqual(await state(), [200, 100, 1800, 200]);
  const { rows } = await loadAllocations(phone.store, income.id);
  assert.deepEqual(
    rows.map((row) => row.record.date),
    Array(3).fill('2027-04-01'),
  );

  await phone.store.save([remove('entry', edited)], { label: 'Delete' });
  assert.deepEqual(await state(), [0, 0, 0, 0]);
  await phone.save('entry', edited);
  assert.deepEqual(await state(), [200, 100, 1800, 200]);

  await record(phone, { ...edited, kind: 'expense' });
  assert.deepEqual(await state(), [0, 0, -2000, 0]);
});

test('an old income takes neither a plan that it never had nor later changes to its plan', async (t) => {
  const { phone, pay, plan, holiday, food, state } = await setUp(t);
  const alone = await record(phone, pay, NO_ALLOCATIONS);
  await record(phone, { ...alone, amount: '500' });
  assert.deepEqual(await state(), [0, 0, 500, 0]);

  const income = await record(phone, pay);
  await phone.save('incomePlan', { ...plan, rules: [into(holiday, '10%'), into(food, '50%')] });
  const raised = await record(phone, { ...income, amount: '2000' });
  assert.deepEqual(await state(), [200, 100, 2300, 200]);
  await record(phone, raised, plan.id);
  assert.deepEqual(await state(), [200, 1000, 2300, 200]);
  await record(phone, raised, NO_ALLOCATIONS);
  assert.deepEqual(await state(), [0, 0, 2500, 0]);
});

test('an income that moves to another account sends its transfers from there', async (t) => {
  const { phone, pay, savings, state } = await setUp(t);
  await record(phone, { ...(await record(phone, pay)), accountId: savings.id });
  assert.deepEqual(await state(), [100, 100, 100, 900]);
});

test('money that went to a pocket since deleted stays in that account when the income is edited', async (t) => {
  const { phone, pay, holiday, bank, savings } = await setUp(t);
  const income = await record(phone, pay);
  await phone.store.save([remove('pocket', holiday)], { label: 'Delete' });
  await record(phone, { ...income, notes: 'March' });
  await record(phone, pay);
  assert.deepEqual(await holdings(phone, bank, savings), [1900, 100]);
});

test('a plan is refused when it exceeds the income or what is free, and the income can go alone', async (t) => {
  const { phone, pay, bank, state } = await setUp(t);
  await assert.rejects(record(phone, { ...pay, amount: '110' }), /\$111\.00, which is more than the income/);
  await phone.save('entry', make.expense(bank, { amount: '850' }));
  await assert.rejects(record(phone, pay), /\$50\.00 more than is free to spend in Bank/);
  await record(phone, pay, NO_ALLOCATIONS);
  assert.deepEqual(await state(), [0, 0, 150, 0]);
});

test('two offline phones that apply the plan to one income make one set of allocations, the later one’s', async (t) => {
  const { phone, admin, pay, plan, state } = await setUp(t);
  const income = await record(phone, pay, NO_ALLOCATIONS);
  await sync(phone);
  await record(phone, { ...income, amount: '3000' }, plan.id);
  // Phones know the server's time only roughly, so the second edit must be clearly later.
  admin.server.advanceClock(60_000);
  const other = await openPhone(admin);
  await record(other, { ...income, amount: '2000' }, plan.id);
  await sync(phone, other);
  assert.deepEqual(await state(other), [200, 100, 1800, 200]);
});

test('two offline phones that apply different plans to one income keep only the later plan', async (t) => {
  const { phone, admin, pay, plan, bank, food, state } = await setUp(t);
  const lean = await phone.save('incomePlan', make.incomePlan(bank, { rules: [into(food, '30')] }));
  const incomes = [await record(phone, pay, NO_ALLOCATIONS), await record(phone, pay, NO_ALLOCATIONS)];
  await sync(phone);
  for (const [index, income] of incomes.entries()) {
    await record(phone, income, plan.id);
    admin.server.advanceClock(60_000);
    const other = await openPhone(admin);
    await record(other, income, lean.id);
    await (index === 0 ? sync(phone, other) : sync(other, phone));
    assert.deepEqual(await state(other), [0, 30 * (index + 1), 2000, 0]);
  }
});

test('between an admin and a member too, the later edit stands alone, whichever arrives first', async (t) => {
  const { phone, owner, member, pay, plan, bank, food, state } = await setUp(t);
  const lean = await phone.save('incomePlan', make.incomePlan(bank, { rules: [into(food, '30')] }));
  await sync(phone);
  const edits = {
    full: [owner, plan.id],
    lean: [member, lean.id],
    less: [member, NO_ALLOCATIONS, { amount: '50' }],
  };
  const outcomes = [
    ['full', 'lean', [0, 30, 1000, 0]],
    ['lean', 'full', [100, 100, 900, 100]],
    ['full', 'less', [0, 0, 50, 0]],
  ];
  for (const [earlier, later, expected] of outcomes) {
    for (const arrivesInOrder of [true, false]) {
      const own = await openPhone(member);
      const income = await record(own, pay, NO_ALLOCATIONS);
      await sync(own);
      const phones = [];
      for (const [person, wanted, fields] of [edits[earlier], edits[later]]) {
        person.server.advanceClock(60_000);
        phones.push(await openPhone(person));
        await record(phones.at(-1), { ...income, ...fields }, wanted);
      }
      await sync(...(arrivesInOrder ? phones : [...phones].reverse()));
      assert.deepEqual(await state(phones[1]), expected);
      assert.ok(!problemsOn(phones[0]).includes('refused'));
      await phones[1].store.save([remove('entry', income)], { label: 'Next round' });
      await sync(phones[1]);
    }
  }
});

test("a member's edit takes along what an admin set aside from their income, and nothing else", async (t) => {
  const { phone, owner, member, pay, plan, food, state } = await setUp(t);
  const own = await openPhone(member);
  const income = await record(own, pay, NO_ALLOCATIONS);
  await sync(own, phone);
  await record(phone, income, plan.id);
  await sync(phone, own);
  await record(own, { ...income, amount: '2000' });
  assert.deepEqual(await state(own), [200, 100, 1800, 200]);

  const move = await owner.save('pocketMove', make.pocketMove(food));
  assertRefused(await member.trySave('pocketMove', { ...move, entryId: income.id }), 403);
});

test('a member applies a plan again that an admin had applied and switched off', async (t) => {
  const { phone, member, pay, plan, state } = await setUp(t);
  const own = await openPhone(member);
  const income = await record(own, pay, NO_ALLOCATIONS);
  await sync(own, phone);
  await record(phone, income, plan.id);
  await record(phone, income, NO_ALLOCATIONS);
  await sync(phone);
  member.server.advanceClock(60_000);
  await sync(own);
  await record(own, income, plan.id);
  assert.deepEqual(await state(own), [100, 100, 900, 100]);
  await record(own, income, NO_ALLOCATIONS);
  assert.deepEqual(await state(own), [0, 0, 1000, 0]);
});

test('an edit by someone who cannot see every allocation loses none', async (t) => {
  const { phone, admin, open, pay, plan, bank, state } = await setUp(t);
  const secret = await open('Secret', 'private');
  const ring = await phone.save('pocket', make.pocket(secret, { name: 'Ring' }));
  const treats = await phone.save('budget', make.budget('private'));
  await phone.save('incomePlan', { ...plan, rules: [...plan.rules, into(ring, '300'), into(treats, '20')] });
  const { id } = await record(phone, pay);
  await sync(phone);

  const other = await openPhone(admin);
  const seen = await other.store.get(id);
  await assert.rejects(record(other, { ...seen, amount: '400' }), /more than the income/);
  await record(other, { ...seen, amount: '2000' });
  assert.deepEqual(await state(other), [200, 100, 1500, 200]);
  await record(other, { ...seen, amount: '2000' }, NO_ALLOCATIONS);
  await sync(other);
  assert.deepEqual(await holdings(phone, ring, secret, bank), [300, 300, 1700]);
  assert.equal((await phone.store.all('budgetMove')).length, 1);
});

test('a member’s income funds a shared budget, but not one that has ended', async (t) => {
  const { phone, member, owner, pay, plan } = await setUp(t);
  const running = await phone.save('budget', make.budget('shared', { limit: '0' }));
  const ended = await phone.save('budget', make.budget('shared', { end: '2027-01-31' }));
  await phone.save('incomePlan', { ...plan, rules: [into(running, '25%'), into(ended, '5')] });
  await sync(phone);
  const other = await openPhone(member);
  const income = await record(other, pay);
  await sync(other);
  const moves = [...(await owner.pull('budgetMove')).values()];
  assert.deepEqual(
    moves.map(({ budgetId, amount }) => [budgetId, amount]),
    [[running.id, '250.00']],
  );

  await record(other, { ...income, kind: 'expense' });
  assert.deepEqual(await other.store.all('budgetMove'), []);
});

test('a viewer’s income leaves out the rules that others would see', async (t) => {
  const { owner, member, holiday } = await setUp(t);
  const phone = await openPhone(member);
  const own = await phone.save('account', make.account('private'));
  const bike = await phone.save('pocket', make.pocket(own));
  await phone.save('incomePlan', make.incomePlan(own, { rules: [into(holiday, '10%'), into(bike, '10%')] }));
  await sync(phone);
  await owner.request('PATCH', `/household/members/${member.member.id}`, { role: 'viewer' });
  await sync(phone);
  await record(phone, make.income(own, { amount: '50' }));
  assert.deepEqual(await holdings(phone, holiday, bike), [0, 5]);
});

test('the form says what others get when a private income funds a shared pocket, and they get no more', async (t) => {
  const { phone, admin, open, holiday } = await setUp(t);
  const secret = await open('Secret', 'private');
  await phone.save('incomePlan', make.incomePlan(null, { rules: [into(holiday, '10%')] }));
  const income = await record(phone, make.income(secret, { amount: '770', shop: 'Moonlighting' }));

  const context = withFind(await loadAllocations(phone.store, income.id));
  const allocation = allocate(income, undefined, context);
  const said = describeCrossings(income, allocation, context, format);
  assert.match(said, /you put \$77\.00 into Holiday/);
  assert.match(said, /“Transfer from Alex” on Savings/);

  await sync(phone);
  const sent = JSON.stringify((await admin.changesSince()).changes);
  assert.ok(sent.includes('"77.00"'));
  for (const hidden of [income.id, secret.id, 'Moonlighting', '770.00'])
    assert.ok(!sent.includes(hidden), hidden);
});
