import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertHas, assertRefused, bodyOf, createFamily, make, startTestServer } from '../testing/index.js';

const server = await startTestServer({ after });
const family = await createFamily(server);
const { owner, admin, member, viewer } = family;

const pick = (record, keys) => Object.fromEntries(keys.map((key) => [key, record[key]]));
const IN_EUROS = { toAmount: '9', rate: '0.9', rateSource: 'manual', rateDate: make.DAY };
const NO_RATE = { toAmount: null, rate: null, rateSource: null, rateDate: null };

/** An account with one record of every type that can be on it. */
async function fillAccount(person, visibility) {
  const account = await person.save(
    'account',
    make.account(visibility, { type: 'card', creditLimit: '500' }),
  );
  const pocket = await person.save('pocket', make.pocket(account));
  const loan = await person.save('loan', make.loan(account));
  const contents = [
    pocket,
    loan,
    await person.save('entry', make.expense(account)),
    await person.save('entry', make.lending(account, loan)),
    await person.save('pocketMove', make.pocketMove(pocket)),
    await person.save('plannedPayment', make.plannedPayment(account)),
    await person.save('cardBill', make.cardBill(account)),
    await person.save('incomePlan', make.incomePlan(account, { rules: [make.rule('pocket', pocket)] })),
  ];
  return { account, contents };
}

async function makePlans(person, visibility) {
  const budget = await person.save('budget', make.budget(visibility));
  const list = await person.save('shoppingList', make.shoppingList(visibility));
  return [
    budget,
    list,
    await person.save('pledge', make.pledge(visibility)),
    await person.save('budgetMove', make.budgetMove(budget)),
    await person.save('listItem', make.listItem(list)),
  ];
}

async function assertReaders(records, readers) {
  for (const person of [owner, admin, member, viewer]) {
    const got = await person.pull();
    for (const record of records) {
      assert.equal(
        got.has(record.id),
        readers.includes(person),
        `${person.member.role}: ${JSON.stringify(record)}`,
      );
    }
  }
}

describe('who gets a record', () => {
  test('everyone gets a shared account and all that is on it', async () => {
    const { account, contents } = await fillAccount(member, 'shared');
    await assertReaders([account, ...contents], [owner, admin, member, viewer]);
  });

  test('others get only the card of a balance-only account', async () => {
    const { account, contents } = await fillAccount(member, 'balance');
    await assertReaders(contents, [member]);
    assert.deepEqual(await owner.view(account), {
      ...pick(account, ['id', 'name', 'type', 'currency', 'visibility']),
      ownerMemberId: member.member.id,
      archived: false,
      balance: '80.00',
    });
  });

  test('not even the owner gets an only-me account', async () => {
    const { account, contents } = await fillAccount(member, 'private');
    await assertReaders([account, ...contents], [member]);
  });

  test('budgets, pledges and lists, with their moves and items, follow their visibility', async () => {
    await assertReaders(await makePlans(admin, 'shared'), [owner, admin, member, viewer]);
    await assertReaders(await makePlans(member, 'private'), [member]);
  });

  test("an income plan with no account is its owner's alone", async () => {
    const rules = [make.rule('budget', await admin.save('budget', make.budget('shared')))];
    await assertReaders([await admin.save('incomePlan', make.incomePlan(null, { rules }))], [admin]);
  });

  test('everyone gets the household, members and categories, with no emails', async () => {
    const category = await member.save('category', { name: 'Pets' });
    await assertReaders(
      [family.household, owner.member, viewer.member, category],
      [owner, admin, member, viewer],
    );
    assert.doesNotMatch(JSON.stringify([...(await viewer.pull())]), /@example\.com/);
  });

  test('private activity moves no cursor and wakes nobody else', async () => {
    const { cursor } = await owner.changesSince();
    const socket = await owner.listen();
    await fillAccount(member, 'private');
    await makePlans(member, 'private');
    assert.deepEqual(await owner.changesSince(cursor), { changes: [], cursor });
    const heard = new Promise((resolve) => socket.once('household:changed', resolve));
    const marker = await member.save('category', { name: 'Marker' });
    await heard;
    assert.deepEqual(socket.events, [{ ids: [marker.id] }]);
  });
});

describe('links to what the reader does not get', () => {
  test('look unset, and survive an edit by that reader', async () => {
    const shared = await member.save('account', make.account('shared'));
    const hidden = await member.save('account', make.account('private'));
    const bill = await member.save('plannedPayment', make.plannedPayment(hidden));
    const purchase = await member.save('entry', make.expense(hidden));
    const links = { plannedPaymentId: bill.id, refundOf: purchase.id };
    const linked = await member.save('entry', make.expense(shared, { isRefund: true, ...links }));
    const plain = await member.save('entry', make.expense(shared, { isRefund: true }));

    const view = await admin.view(linked);
    assert.deepEqual({ ...view, id: 0, updatedAt: 0 }, { ...(await admin.view(plain)), id: 0, updatedAt: 0 });
    await admin.save('entry', { ...view, notes: 'Checked' });
    assertHas(await member.view(linked), { ...links, notes: 'Checked' });
  });

  test('an income-plan rule with a hidden target is left out, and kept', async () => {
    const shared = await member.save('account', make.account('shared'));
    const open = make.rule('pocket', await member.save('pocket', make.pocket(shared)));
    const hidden = make.rule('budget', await member.save('budget', make.budget('private')));
    const plan = await member.save('incomePlan', make.incomePlan(shared, { rules: [hidden, open] }));
    const targetsFor = async (person) => (await person.view(plan)).rules.map(({ targetId }) => targetId);

    assert.deepEqual(await targetsFor(admin), [open.targetId]);
    await admin.save('incomePlan', { ...(await admin.view(plan)), name: 'Renamed' });
    assert.deepEqual((await targetsFor(member)).sort(), [hidden.targetId, open.targetId].sort());
  });

  test('a private income may fund a shared pocket and budget without showing itself', async () => {
    const shared = await admin.save('account', make.account('shared'));
    const pocket = await admin.save('pocket', make.pocket(shared));
    const budget = await admin.save('budget', make.budget('shared'));
    const wages = await member.save(
      'entry',
      make.income(await member.save('account', make.account('private'))),
    );
    const moves = [
      await member.save('pocketMove', make.pocketMove(pocket, { entryId: wages.id })),
      await member.save('budgetMove', make.budgetMove(budget, { entryId: wages.id })),
    ];
    for (const move of moves) assertHas(await owner.view(move), { amount: '5.00', entryId: null });
    assertHas(await owner.view(pocket), { allocated: '5.00' });
  });
});

describe('a transfer as a bridge', () => {
  test('between open accounts it is whole, and leaves the total alone', async () => {
    const from = await member.save('account', make.account('shared', { openingBalance: '200' }));
    const to = await admin.save('account', make.account('shared', { openingBalance: '0' }));
    const transfer = await member.save('entry', make.transfer(from, to, { amount: '50' }));
    const got = await viewer.pull();
    assertHas(got.get(transfer.id), { kind: 'transfer', accountId: from.id, toAccountId: to.id, splits: [] });
    assert.deepEqual([got.get(from.id).balance, got.get(to.id).balance], ['150.00', '50.00']);
  });

  test('the hidden side is masked, in either direction', async () => {
    const dollars = await admin.save('account', make.account('shared'));
    const euros = await member.save('account', make.account('private', { currency: 'EUR' }));
    const out = await member.save('entry', make.transfer(dollars, euros, IN_EUROS));
    const back = await member.save(
      'entry',
      make.transfer(euros, dollars, { ...IN_EUROS, toAmount: '12', rate: '1.2' }),
    );
    const masked = { ...NO_RATE, currency: 'USD', otherMemberId: member.member.id };

    const got = await owner.pull();
    assertHas(got.get(out.id), { ...masked, accountId: dollars.id, toAccountId: null, amount: '10.00' });
    assertHas(got.get(back.id), { ...masked, accountId: null, toAccountId: dollars.id, amount: '12.00' });
    assert.equal(got.get(dollars.id).balance, '102.00');
    assert.doesNotMatch(JSON.stringify([...got]), new RegExp(euros.id));
    assertHas(await member.view(out), { toAccountId: euros.id, toAmount: '9.00', otherMemberId: null });
  });

  test('into a balance-only account it is whole for its maker only', async () => {
    const shared = await admin.save('account', make.account('shared'));
    const hidden = await admin.save('account', make.account('private'));
    const card = await member.save('account', make.account('balance'));
    const fromShared = await admin.save('entry', make.transfer(shared, card));
    const fromHidden = await admin.save('entry', make.transfer(hidden, card));

    assertHas(await admin.view(fromShared), { accountId: shared.id, toAccountId: card.id });
    assertHas(await owner.view(fromShared), { toAccountId: null, otherMemberId: member.member.id });
    assertHas(await member.view(fromHidden), { accountId: null, otherMemberId: admin.member.id });
    await assertReaders([fromHidden], [admin, member]);
    assertHas(await owner.view(card), { balance: '120.00' });
  });

  test('a masked one cannot be edited or deleted by the reader, even the owner', async () => {
    const shared = await owner.save('account', make.account('shared'));
    const hidden = await member.save('account', make.account('private'));
    const transfer = await member.save('entry', make.transfer(shared, hidden));
    const view = await owner.view(transfer);
    assertRefused(await owner.trySave('entry', { ...view, amount: '1' }), 403);
    assertRefused(
      await owner.trySave('entry', { id: view.id, updatedAt: view.updatedAt, deleted: true }),
      403,
    );
    await member.delete('entry', transfer);
    assertHas(await owner.view(shared), { balance: '100.00' });
  });

  test('its author may delete it after its other side was hidden from them', async () => {
    const shared = await admin.save('account', make.account('shared'));
    const target = await admin.save('account', make.account('shared'));
    const transfer = await member.save('entry', make.transfer(shared, target));
    await admin.save('account', { ...target, visibility: 'private' });
    const view = await member.view(transfer);
    assertHas(view, { toAccountId: null, otherMemberId: admin.member.id });
    assertRefused(await member.trySave('entry', { ...view, notes: 'Edited' }), 403);
    await member.delete('entry', view);
  });
});

describe('money moved on a loan as a bridge', () => {
  test("with the loan seen, a hidden entry is a stub in the loan's currency", async () => {
    const euros = await admin.save('account', make.account('shared', { currency: 'EUR' }));
    const hidden = await member.save('account', make.account('private'));
    const loan = await admin.save('loan', make.loan(euros));
    await admin.save('entry', make.lending(euros, loan, { amount: '9' }));
    const repaid = await member.save('entry', make.repayment(hidden, loan, { ...IN_EUROS, notes: 'Secret' }));

    const stub = await owner.view(repaid);
    assert.deepEqual(stub, {
      ...pick(repaid, ['id', 'kind', 'date', 'direction', 'loanId']),
      noCash: false,
      forgiven: false,
      memberId: member.member.id,
      accountId: null,
      amount: '9.00',
      currency: 'EUR',
    });
    assertHas(await owner.view(loan), { principal: '9.00', status: 'settled' });
    assertRefused(await owner.trySave('entry', { ...stub, updatedAt: repaid.updatedAt, amount: '1' }), 403);

    const { cursor } = await owner.changesSince();
    await member.save('entry', { ...repaid, notes: 'Another secret' });
    assert.deepEqual(await owner.changesSince(cursor), { changes: [], cursor });
  });

  test('with the loan hidden, the entry names neither it nor its rate', async () => {
    const shared = await admin.save('account', make.account('shared'));
    const hidden = await member.save('account', make.account('private', { currency: 'EUR' }));
    const loan = await member.save('loan', make.loan(hidden));
    const lent = await member.save('entry', make.lending(shared, loan, IN_EUROS));
    const view = await owner.view(lent);
    assertHas(view, { ...NO_RATE, loanId: null, accountId: shared.id, amount: '10.00', direction: 'out' });
    assertRefused(await owner.trySave('entry', { ...view, notes: 'Edited' }), 403);
  });
});

describe('when visibility changes', () => {
  const idsOf = (records) => records.map(({ id }) => id).sort();

  test('narrowing removes the history from other phones, and widening brings it back', async () => {
    const { account, contents } = await fillAccount(member, 'shared');
    const start = await owner.changesSince();

    const card = await member.save('account', { ...account, visibility: 'balance' });
    const narrowed = await owner.changesSince(start.cursor);
    assert.deepEqual(idsOf(narrowed.changes.filter(({ removed }) => removed)), idsOf(contents));

    const hidden = await member.save('account', { ...card, visibility: 'private' });
    await member.delete('entry', await member.save('entry', make.expense(account)));
    const gone = await owner.changesSince(narrowed.cursor);
    assert.deepEqual(gone.changes, [{ type: 'account', id: account.id, removed: true }]);

    await member.save('account', { ...hidden, visibility: 'shared' }, { visibilityWas: 'private' });
    const widened = await owner.changesSince(gone.cursor);
    assert.deepEqual(idsOf(widened.changes), idsOf([account, ...contents]));
    assert.ok(widened.changes.every(({ record }) => record));
  });

  test('a budget or list takes its moves or items along', async () => {
    const plans = await makePlans(admin, 'shared');
    const [budget, list, pledge] = plans;
    const { cursor } = await member.changesSince();
    for (const [type, record] of Object.entries({ budget, shoppingList: list, pledge })) {
      await admin.save(type, { ...record, visibility: 'private' });
    }
    const { changes } = await member.changesSince(cursor);
    assert.deepEqual(idsOf(changes.filter(({ removed }) => removed)), idsOf(plans));
  });

  test('narrowing wins whatever its time, and widening needs visibilityWas', async () => {
    const account = await member.save('account', make.account('shared'));
    const old = { ...account, visibility: 'private', updatedAt: '2020-01-01T00:00:00.000Z' };
    bodyOf(await member.push([{ type: 'account', record: old }]));
    await assertReaders([account], [member]);

    for (const extras of [{}, { visibilityWas: 'balance' }]) {
      const stored = await member.view(account);
      await member.save('account', { ...stored, visibility: 'shared', name: 'Renamed' }, extras);
      assertHas(await member.view(account), { name: 'Renamed', visibility: 'private' });
    }
  });

  test('only its owner changes the visibility of a record', async () => {
    const account = await member.save('account', make.account('shared'));
    const list = await member.save('shoppingList', make.shoppingList('shared'));
    assertRefused(await owner.trySave('account', { ...account, visibility: 'private' }), 403);
    assertRefused(await owner.trySave('shoppingList', { ...list, visibility: 'private' }), 403);
  });

  test('an account on which someone else has recorded cannot be narrowed', async () => {
    for (const [type, fieldsOn] of Object.entries({
      entry: make.expense,
      loan: make.loan,
      pocket: make.pocket,
    })) {
      const account = await member.save('account', make.account('shared'));
      const record = await admin.save(type, fieldsOn(account));
      const narrowed = { ...account, visibility: 'balance' };
      assertRefused(await member.trySave('account', narrowed), 422, 'others_recorded_here');
      await admin.delete(type, record);
      await member.save('account', narrowed);
    }
  });

  test('a joint account is always shared', async () => {
    assertRefused(await member.trySave('account', make.account('private', { type: 'joint' })), 422);
  });

  test("an entry moves out of sight only by its author's hand, and into it only with accountIdWas", async () => {
    const shared = await member.save('account', make.account('shared'));
    const hidden = await member.save('account', make.account('private'));
    const entry = await member.save('entry', make.expense(shared));
    const ownersOwn = await owner.save('account', make.account('private'));
    assertRefused(await owner.trySave('entry', { ...entry, accountId: ownersOwn.id }), 403);

    const { cursor } = await owner.changesSince();
    const moved = await member.save('entry', { ...entry, accountId: hidden.id });
    const { changes } = await owner.changesSince(cursor);
    assert.deepEqual(idsOf(changes), idsOf([shared, entry]));
    assert.ok(changes.find(({ id }) => id === entry.id).removed);

    const back = { ...moved, accountId: shared.id };
    assert.equal(bodyOf(await member.trySave('entry', back)).results[0].status, 'stale');
    await assertReaders([entry], [member]);
    await member.save('entry', back, { accountIdWas: hidden.id });
    assertHas(await owner.view(shared), { balance: '90.00' });
  });
});
