import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { v5 } from 'uuid';
import {
  addMember,
  assertHas,
  assertRefused,
  createFamily,
  make,
  startTestServer,
  statusesOf,
} from '../testing/index.js';

const server = await startTestServer({ after });
const { owner, admin, member, viewer } = await createFamily(server);
// `keeper` owns the shared card, `member` is the author of what is on it, and `other` is neither.
const keeper = await addMember(owner, 'member', 'Keeper');
const other = await addMember(owner, 'member', 'Other');
const EVERYONE = [owner, admin, keeper, member, other, viewer];
const WRITERS = EVERYONE.filter((person) => person !== viewer);
const MANAGERS = [owner, admin];

const card = await keeper.save('account', make.account('shared', { type: 'card' }));
const pocket = await keeper.save('pocket', make.pocket(card));

const deletionOf = ({ id, updatedAt }) => ({ id, updatedAt, deleted: true });

/** Tries `attempt` as each person in turn: 200 for those who are `allowed`, and 403 for the rest. */
async function assertOnly(allowed, attempt) {
  for (const person of EVERYONE) {
    const reply = await attempt(person);
    const told = `${person.displayName}: ${JSON.stringify(reply.body)}`;
    assert.equal(reply.status, allowed.includes(person) ? 200 : 403, told);
    if (reply.status === 200) assert.deepEqual(statusesOf(reply), ['applied'], told);
  }
}

function testRights(title, type, fields, { author, create, change, deletable = true }) {
  test(title, async () => {
    if (create) await assertOnly(create, (person) => person.trySave(type, fields));
    await assertOnly(change, async (person) =>
      person.trySave(type, { ...(await author.save(type, fields)), name: 'Changed', amount: '11' }),
    );
    if (!deletable) return;
    await assertOnly(change, async (person) =>
      person.trySave(type, deletionOf(await author.save(type, fields))),
    );
  });
}

const sharedBudget = await admin.save('budget', make.budget('shared'));
const sharedList = await keeper.save('shoppingList', make.shoppingList('shared'));
const ownBudget = await member.save('budget', make.budget('private'));
const ownList = await member.save('shoppingList', make.shoppingList('private'));
const ownCard = await member.save('account', make.account('balance', { type: 'card' }));
const ownPocket = await member.save('pocket', make.pocket(ownCard));

const recordedOn = (account, into) => ({
  entry: make.expense(account),
  loan: make.loan(account),
  pocket: make.pocket(account),
  pocketMove: make.pocketMove(into),
  cardBill: make.cardBill(account),
});
const plannedOn = (account) => ({
  plannedPayment: make.plannedPayment(account),
  incomePlan: make.incomePlan(account),
});
const plansOf = (visibility, budget) => ({
  budget: make.budget(visibility),
  pledge: make.pledge(visibility),
  budgetMove: make.budgetMove(budget),
});
const listsOf = (visibility, list) => ({
  shoppingList: make.shoppingList(visibility),
  listItem: make.listItem(list),
});

function testEach(title, fieldsByType, rights) {
  for (const [type, fields] of Object.entries(fieldsByType))
    testRights(`${type}: ${title}`, type, fields, rights);
}

describe('who may create, change and delete', () => {
  const kept = { author: member, deletable: false };
  testEach(
    'a shared one is for its creator and the managers',
    { account: make.account('shared'), category: { name: 'Pets' } },
    {
      ...kept,
      create: WRITERS,
      change: [...MANAGERS, member],
    },
  );
  testRights('a balance-only account', 'account', make.account('balance'), {
    ...kept,
    create: WRITERS,
    change: [member],
  });
  testRights('an only-me account', 'account', make.account('private'), {
    ...kept,
    create: EVERYONE,
    change: [member],
  });

  testEach(
    "on a shared account, for its author, the account's owner and the managers",
    recordedOn(card, pocket),
    {
      author: member,
      create: WRITERS,
      change: [...MANAGERS, keeper, member],
    },
  );
  testEach("on a shared account, for the account's owner and the managers", plannedOn(card), {
    author: admin,
    create: [...MANAGERS, keeper],
    change: [...MANAGERS, keeper],
  });
  testEach('a shared one is for the managers', plansOf('shared', sharedBudget), {
    author: admin,
    create: MANAGERS,
    change: MANAGERS,
  });
  testEach('a shared one is for all but viewers', listsOf('shared', sharedList), {
    author: member,
    create: WRITERS,
    change: WRITERS,
  });
  const hidden = {
    ...recordedOn(ownCard, ownPocket),
    ...plannedOn(ownCard),
    ...plansOf('private', ownBudget),
    ...listsOf('private', ownList),
  };
  testEach("a hidden one is its owner's alone", hidden, { author: member, change: [member] });

  test('accounts and categories are archived, never deleted', async () => {
    const category = await member.save('category', { name: 'Pets' });
    assertRefused(await owner.trySave('category', deletionOf(category)), 422);
    assertRefused(await owner.trySave('account', deletionOf(card)), 422);
  });

  test('the household and members cannot be pushed', async () => {
    assertRefused(await owner.trySave('household', owner.household), 403);
    assertRefused(await member.trySave('member', { ...member.member, role: 'owner' }), 403);
  });

  test('a balance-only account takes transfers from others, and nothing else', async () => {
    await other.save('entry', make.transfer(card, ownCard));
    assertRefused(await other.trySave('entry', make.transfer(ownCard, card)), 403);
    assertRefused(await owner.trySave('entry', make.expense(ownCard)), 403);
    assertRefused(await owner.trySave('pocket', make.pocket(ownCard)), 403);
  });

  test("a member funds a shared budget from their own income, and not from another's", async () => {
    const wages = await member.save('entry', make.income(card));
    const move = make.budgetMove(sharedBudget, { entryId: wages.id });
    await assertOnly([...MANAGERS, keeper, member], (person) => person.trySave('budgetMove', move));
  });
});

describe('viewers', () => {
  test('record on their own only-me account, and cross no bridge', async () => {
    const own = await viewer.save('account', make.account('private', { type: 'card' }));
    const second = await viewer.save('account', make.account('private'));
    const fields = { ...recordedOn(own, await viewer.save('pocket', make.pocket(own))), ...plannedOn(own) };
    for (const type of Object.keys(fields)) await viewer.delete(type, await viewer.save(type, fields[type]));
    await viewer.save('entry', make.transfer(own, second));

    const loan = await member.save('loan', make.loan(card));
    for (const bridge of [
      make.transfer(own, card),
      make.transfer(own, ownCard),
      make.transfer(card, own),
      make.repayment(own, loan),
    ]) {
      assertRefused(await viewer.trySave('entry', bridge), 403);
    }
    const widened = { ...own, visibility: 'balance' };
    assertRefused(await viewer.trySave('account', widened, { visibilityWas: 'private' }), 403);
    assertRefused(await viewer.trySave('budget', make.budget('private')), 403);
    assertRefused(await viewer.trySave('shoppingList', make.shoppingList('private')), 403);
  });
});

describe('what a writer cannot learn or claim', () => {
  test('a reference to a hidden record is answered like one to no record', async () => {
    const secret = await member.save('account', make.account('private'));
    const entry = await member.save('entry', make.income(secret));
    const loan = await member.save('loan', make.loan(secret));
    const bill = await member.save('plannedPayment', make.plannedPayment(secret));
    const cases = [
      ['entry', secret, (to) => make.expense({ ...to, currency: 'JPY' })],
      ['entry', secret, (to) => make.transfer(card, to)],
      ['entry', loan, (to) => make.repayment(card, to)],
      ['entry', entry, ({ id }) => make.expense(card, { isRefund: true, refundOf: id })],
      ['entry', bill, ({ id }) => make.expense(card, { plannedPaymentId: id })],
      ['pocketMove', ownPocket, make.pocketMove],
      ['budgetMove', ownBudget, make.budgetMove],
      ['listItem', ownList, make.listItem],
      ['incomePlan', ownBudget, (to) => make.incomePlan(card, { rules: [make.rule('budget', to)] })],
    ];
    for (const [type, target, referringTo] of cases) {
      const id = randomUUID();
      const toHidden = await owner.trySave(type, { id, ...referringTo(target) });
      assertRefused(toHidden, 422, 'unknown_reference');
      assert.deepEqual(
        (await owner.trySave(type, { id, ...referringTo({ id: randomUUID() }) })).body,
        toHidden.body,
      );
    }
  });

  test('writing to a hidden id is a 403, however old the write', async () => {
    const { id } = await member.save('entry', make.expense(ownCard));
    const record = { ...make.expense(card), id, updatedAt: '2001-01-01T00:00:00Z' };
    assertRefused(await owner.push([{ type: 'entry', record }]), 403);
  });

  test('the server sets authors, owners and derived fields', async () => {
    const id = owner.member.id;
    const claims = {
      householdId: randomUUID(),
      createdBy: id,
      updatedBy: id,
      ownerMemberId: id,
      balance: '999',
    };
    const account = await member.save('account', make.account('private', claims));
    const self = member.member.id;
    const stamps = { householdId: member.household.id, createdBy: self, updatedBy: self };
    assertHas(await member.view(account), { ...stamps, ownerMemberId: self, balance: '100.00' });
    const entry = await member.save('entry', make.expense(account, { memberId: id, attachmentPath: '/x' }));
    assertHas(await member.view(entry), { memberId: self, attachmentPath: null });
    assertHas(await member.view(await member.save('entry', make.expense(card, { memberId: id }))), {
      memberId: id,
    });
  });
});

describe('paying a planned payment', () => {
  const nextIdOf = (bill) => v5('next', bill.id);

  const payment = (person, bill, from) => [
    person.change(
      'entry',
      make.expense(from, { id: v5(from.id, bill.id), amount: '30', plannedPaymentId: bill.id }),
    ),
    person.change('plannedPayment', { ...bill, status: 'paid' }),
    person.change('plannedPayment', {
      ...bill,
      id: nextIdOf(bill),
      dueDate: '2027-04-15',
      firstDueDate: bill.dueDate,
    }),
  ];
  const paymentsOf = async (bill) =>
    [...(await member.pull('entry')).values()].filter(({ plannedPaymentId }) => plannedPaymentId === bill.id);

  test('anyone who records on the account may pay or skip it, but not change its terms', async () => {
    const bill = await admin.save('plannedPayment', make.plannedPayment(card));
    assertRefused(await viewer.push(payment(viewer, bill, card)), 403);
    assertRefused(await member.trySave('plannedPayment', { ...bill, amount: '1', status: 'paid' }), 403);
    assert.deepEqual(statusesOf(await member.push(payment(member, bill, card))), Array(3).fill('applied'));
    await other.save('plannedPayment', { ...(await other.view({ id: nextIdOf(bill) })), status: 'skipped' });
  });

  test('two phones make one payment and one next occurrence, and the second resets nothing', async () => {
    const bill = await admin.save('plannedPayment', make.plannedPayment(card));
    const first = payment(member, bill, card);
    statusesOf(await member.push(first));
    const next = await admin.save('plannedPayment', { ...first[2].record, amount: '35' });
    server.advanceClock(1000);
    assert.deepEqual(statusesOf(await other.push(payment(other, bill, card))), Array(3).fill('stale'));
    assert.deepEqual(
      (await paymentsOf(bill)).map(({ createdBy }) => createdBy),
      [member.member.id],
    );
    assertHas(await member.view(next), { amount: '35.00' });
  });

  test('payments from two accounts are both kept', async () => {
    const bill = await admin.save('plannedPayment', make.plannedPayment(card));
    statusesOf(await other.push(payment(other, bill, card)));
    server.advanceClock(1000);
    assert.equal(statusesOf(await member.push(payment(member, bill, ownCard)))[0], 'applied');
    assert.equal((await paymentsOf(bill)).length, 2);
  });

  for (const order of ['before', 'after']) {
    test(`a member's offline payment ${order} an edit of the bill lands once, and keeps the edit`, async () => {
      const bill = await admin.save('plannedPayment', make.plannedPayment(card));
      server.advanceClock(1000);
      const early = payment(member, bill, card);
      server.advanceClock(1000);
      await admin.save('plannedPayment', { ...bill, amount: '35' });
      server.advanceClock(1000);
      statusesOf(await member.push(order === 'before' ? early : payment(member, bill, card)));
      server.advanceClock(1000);
      assert.equal(statusesOf(await other.push(payment(other, bill, card)))[0], 'stale');

      assert.equal((await paymentsOf(bill)).length, 1);
      assertHas(await member.view(bill), { amount: '35.00', status: 'paid' });
      assertHas(await member.view({ id: nextIdOf(bill) }), { amount: '35.00', dueDate: '2027-04-15' });
    });
  }

  test('a payment lands without a next occurrence when the bill no longer repeats', async () => {
    const bill = await admin.save('plannedPayment', make.plannedPayment(card));
    await admin.save('plannedPayment', { ...bill, repeat: 'none' });
    server.advanceClock(1000);
    const reply = await member.push(payment(member, bill, card));
    assert.deepEqual(statusesOf(reply), ['applied', 'applied', 'stale']);
  });

  test('a hidden account to send to refuses nobody, and passes to the next occurrence', async () => {
    const secret = await admin.save('account', make.account('private'));
    for (const payer of [member, owner]) {
      const bill = await admin.save('plannedPayment', make.plannedPayment(card, { toAccountId: secret.id }));
      const reply = await payer.push(payment(payer, await payer.view(bill), card));
      assert.deepEqual(statusesOf(reply), Array(3).fill('applied'));
      assertHas(await admin.view({ id: nextIdOf(bill) }), { toAccountId: secret.id });
    }
  });

  test('an offline payment of a bill that was deleted meanwhile still lands', async () => {
    const bill = await admin.save('plannedPayment', make.plannedPayment(card));
    const offline = payment(member, bill, card);
    server.advanceClock(1000);
    await admin.delete('plannedPayment', bill);
    assert.equal(statusesOf(await member.push(offline))[0], 'applied');
    assertHas(await member.view(offline[0].record), { plannedPaymentId: null });
  });
});
