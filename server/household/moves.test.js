import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { movementsOf, toMinor } from '#entities';
import {
  assertHas,
  assertRefused,
  bodyOf,
  createFamily,
  make,
  register,
  send,
  startTestServer,
} from '../testing/index.js';

const server = await startTestServer({ after });

const remove = async (by, person) =>
  bodyOf(await by.request('DELETE', `/household/members/${person.member.id}`));
const attach = async (person, { id }) =>
  bodyOf(await person.request('PUT', `/attachments/${id}`, make.photo(id)));
const photoOf = (person, { id }) => person.request('GET', `/attachments/${id}`);
const categoryNamed = async (person, name) =>
  [...(await person.pull('category')).values()].find((category) => category.name === name);
const splitInto = (...categories) => ({
  amount: String(10 * categories.length),
  splits: categories.map(({ id }) => ({ categoryId: id, amount: '10' })),
});

async function storedText(householdId) {
  const select = (table) =>
    server.db.selectFrom(table).selectAll().where('householdId', '=', householdId).execute();
  return JSON.stringify([await select('records'), await select('links')]);
}

/** Every open account's history adds up to its balance, and every link leads somewhere. */
async function assertSound(person) {
  const got = await person.pull();
  const movements = [...(await person.pull('entry')).values()].flatMap(movementsOf);
  for (const { id, openingBalance, balance, currency } of (await person.pull('account')).values()) {
    if (!openingBalance) continue;
    const moved = movements.filter(({ accountId }) => accountId === id);
    const total = moved.reduce((sum, { amount }) => sum + toMinor(amount, currency), 0);
    assert.equal(toMinor(openingBalance, currency) + total, toMinor(balance, currency));
  }
  const linked = JSON.stringify([...got.values()]).matchAll(/"(?!userId|ownerId)\w+(?:Id|By|Of)":"([^"]+)"/g);
  for (const [link, id] of linked) assert.ok(got.has(id), `Dangling ${link}`);
}

/** Gives `person` one of everything that is theirs alone, with bridges to the account `shared`. */
async function liveIn(person, shared) {
  const save = (type, fields) => person.save(type, fields);
  const secret = await save('account', make.account('private', { name: 'SECRET', currency: 'EUR' }));
  const card = await save('account', make.account('balance', { type: 'card' }));
  const pocket = await save('pocket', make.pocket(secret));
  const budget = await save('budget', make.budget('private', { scope: 'member', scopeId: person.member.id }));
  const list = await save('shoppingList', make.shoppingList('private'));
  const loan = await save('loan', make.loan(secret, { counterparty: 'SECRET' }));
  const fuel = await categoryNamed(person, 'Fuel');
  const purchase = await save('entry', make.expense(secret, { notes: 'SECRET', ...splitInto(fuel) }));
  const converted = { toAmount: '9', rate: '0.9', rateSource: 'manual' };
  const bridges = {
    out: await save('entry', make.transfer(shared, secret, converted)),
    back: await save('entry', make.transfer(secret, shared, { ...converted, toAmount: '12' })),
    lent: await save('entry', make.lending(shared, loan, converted)),
  };
  const own = [
    ...[secret, pocket, budget, list, loan, purchase],
    await save('entry', make.transfer(card, secret, converted)),
    await save('pocketMove', make.pocketMove(pocket)),
    await save('budgetMove', make.budgetMove(budget)),
    await save('listItem', make.listItem(list)),
    await save('pledge', make.pledge('private')),
    await save('incomePlan', make.incomePlan(null, { rules: [make.rule('pocket', pocket)] })),
    await save('plannedPayment', make.plannedPayment(secret)),
    await save('cardBill', make.cardBill(card)),
  ];
  await person.delete('entry', await save('entry', make.expense(secret, { notes: 'SECRET' })));
  await person.delete('budget', await save('budget', make.budget('private', { name: 'SECRET' })));
  await attach(person, purchase);
  await attach(person, bridges.out);
  return { secret, card, loan, purchase, budget, own, bridges };
}

async function settledFamily() {
  const family = await createFamily(server);
  const shared = await family.owner.save('account', make.account('shared'));
  return { ...family, shared, ...(await liveIn(family.member, shared)) };
}

describe('leaving', () => {
  test('takes everything private to a new household under the same ids, photos included', async () => {
    const { household, member, shared, secret, card, loan, purchase, budget, own, bridges } =
      await settledFamily();
    const before = await member.pull();
    const { cursor } = await member.changesSince();
    await remove(member, member);

    await member.reload();
    assertHas(member.household, { name: "Sam's household", baseCurrency: 'USD' });
    assert.equal(member.member.role, 'owner');
    const got = await member.pull();
    const withoutPeople = ({
      householdId,
      createdBy,
      updatedBy,
      ownerMemberId,
      memberId,
      scopeId,
      ...rest
    }) => rest;
    for (const { id } of [card, ...own])
      assert.deepEqual(withoutPeople(got.get(id)), withoutPeople(before.get(id)));
    assert.ok(!got.has(shared.id) && !got.has(household.id));
    assertHas(got.get(budget.id), { scopeId: member.member.id, archived: false });
    assertHas(got.get(bridges.out.id), {
      accountId: null,
      toAccountId: secret.id,
      amount: '9.00',
      currency: 'EUR',
    });
    assertHas(got.get(bridges.back.id), { accountId: secret.id, toAccountId: null, toAmount: null });
    assertHas(got.get(bridges.lent.id), { accountId: null, loanId: loan.id, amount: '9.00' });
    for (const entry of [purchase, bridges.out])
      assert.deepEqual((await photoOf(member, entry)).body, make.photo(entry.id));
    await assertSound(member);

    assertRefused(await member.request('GET', `/sync?since=${cursor}`), 409, 'cursor_reset');
    const late = await member.request('POST', '/sync', { householdId: household.id, changes: [] });
    assertRefused(late, 409, 'wrong_household');
    await member.save('entry', { ...got.get(purchase.id), notes: 'Still mine' });
    await member.delete('entry', bridges.out);
    await assertSound(member);
  });

  test('shows the others only that they left and that their balance-only card went', async () => {
    const { household, owner, member, card, own, bridges } = await settledFamily();
    const { cursor } = await owner.changesSince();
    const dropped = once(await member.listen(), 'disconnect');
    await remove(owner, member);
    await dropped;

    const { changes } = await owner.changesSince(cursor);
    assert.deepEqual(
      changes.map(({ id, removed }) => [id, removed]),
      [
        [card.id, true],
        [member.member.id, undefined],
      ],
    );
    assert.ok(changes[1].record.leftAt);
    await assertSound(owner);
    bodyOf(await photoOf(owner, bridges.out));
    const stored = await storedText(household.id);
    for (const trace of ['SECRET', 'EUR', ...own.map(({ id }) => id)])
      assert.ok(!stored.includes(trace), trace);
  });

  test('lets owner and admin, and no other, delete a bridge that was cut', async () => {
    const { owner, admin, member, viewer, shared, bridges } = await settledFamily();
    await remove(owner, member);
    bodyOf(await owner.request('PATCH', `/household/members/${viewer.member.id}`, { role: 'member' }));
    for (const { id, updatedAt } of Object.values(bridges)) {
      assertRefused(await viewer.trySave('entry', { id, updatedAt, deleted: true }), 403);
      await admin.delete('entry', { id, updatedAt });
    }
    assertHas(await owner.view(shared), { balance: '100.00' });
  });

  test('passes what they shared to the owner, and keeps their name on their entries', async () => {
    const { owner, admin } = await createFamily(server);
    const account = await admin.save('account', make.account('shared'));
    const hidden = await admin.save('budget', make.budget('private'));
    const owned = [
      account,
      await admin.save('budget', make.budget('shared')),
      await admin.save('shoppingList', make.shoppingList('shared')),
      await admin.save('incomePlan', make.incomePlan(account, { rules: [make.rule('budget', hidden)] })),
    ];
    const entry = await admin.save('entry', make.expense(account));
    await remove(admin, admin);
    const got = await owner.pull();
    for (const { id } of owned) assertHas(got.get(id), { ownerMemberId: owner.member.id });
    assertHas(got.get(entry.id), { memberId: admin.member.id });
    assertHas(got.get(admin.member.id), { displayName: 'Dana' });
    await owner.save('incomePlan', { ...got.get(owned[3].id), name: 'Inherited' });
    await assertSound(owner);
  });

  test("cuts other people's bridges too, and leaves what is owed on a shared loan alone", async () => {
    const { household, owner, admin, member, shared, card } = await settledFamily();
    const adminsOwn = await admin.save('account', make.account('private'));
    const gift = await admin.save('entry', make.transfer(adminsOwn, card));
    const loan = await owner.save('loan', make.loan(shared));
    await owner.save('entry', make.lending(shared, loan));
    const repaid = await member.save('entry', make.repayment(card, loan, { notes: 'SECRET' }));
    await attach(member, repaid);
    const stub = await owner.view(repaid);
    await remove(owner, member);

    assertHas(await admin.view(gift), {
      accountId: adminsOwn.id,
      toAccountId: null,
      otherMemberId: member.member.id,
    });
    assertHas(await member.view(gift), { accountId: null, toAccountId: card.id });
    assert.deepEqual(await owner.view(repaid), stub);
    assertHas(await owner.view(loan), { status: 'settled' });
    assertHas(await member.view(repaid), { loanId: null, notes: 'SECRET' });
    bodyOf(await photoOf(member, repaid));
    assert.ok(!(await storedText(household.id)).includes('SECRET'));
    assert.ok(!(await storedText((await member.reload()).household.id)).includes(adminsOwn.id));
    for (const person of [owner, admin, member]) await assertSound(person);
  });
});

test('deleting a household gives each member their own, with what was theirs', async () => {
  const { household, owner, member, viewer, shared, own, card, purchase } = await settledFamily();
  const ownersOwn = await owner.save('account', make.account('private'));
  await owner.save('entry', make.transfer(ownersOwn, card));
  const code = await owner.invite('member');
  assert.equal((await owner.request('DELETE', '/household')).status, 204);

  assert.deepEqual(
    [...(await owner.pull('account')).values()].map(({ balance }) => balance),
    ['90.00'],
  );
  const got = await member.pull();
  assert.ok(own.every(({ id }) => got.has(id)) && !got.has(shared.id));
  bodyOf(await photoOf(member, purchase));
  assert.ok(await categoryNamed(viewer, 'Groceries'));
  for (const person of [owner, member, viewer]) await assertSound(person);
  assert.equal(await storedText(household.id), '[[],[]]');
  assertRefused(await viewer.request('POST', '/invites/redeem', { code }), 404);
});

describe('joining from a household of one', () => {
  test('brings everything along and publishes none of it', async () => {
    const { owner } = await createFamily(server);
    const guest = await (await register(server, 'Robin')).createHousehold();
    const former = guest.household.id;
    const joint = await guest.save('account', make.account('shared', { type: 'joint' }));
    const { own, card, purchase, bridges } = await liveIn(guest, joint);
    const budget = await guest.save('budget', make.budget('shared'));
    const list = await guest.save('shoppingList', make.shoppingList('shared'));
    const { cursor } = await owner.changesSince();
    await guest.join(await owner.invite('member'));

    assert.deepEqual(
      (await owner.changesSince(cursor)).changes.map(({ id }) => id),
      [guest.member.id],
    );
    const got = await guest.pull();
    assert.ok(own.every(({ id }) => got.has(id)));
    assertHas(got.get(joint.id), { type: 'bank', balance: '92.00' });
    for (const { id } of [joint, card, budget, list]) assertHas(got.get(id), { visibility: 'private' });
    assertHas(got.get(bridges.out.id), { accountId: joint.id, toAmount: '9.00', memberId: guest.member.id });
    bodyOf(await photoOf(guest, purchase));
    await assertSound(guest);
    assert.equal(await storedText(former), '[[],[]]');
  });

  test('matches categories by name, and turns the others into tags', async () => {
    const { owner } = await createFamily(server);
    const cafe = await owner.save('category', { name: 'Café' });
    const guest = await (await register(server, 'Robin')).createHousehold();
    const account = await guest.save('account', make.account('private'));
    const matched = await guest.save('category', { name: 'CAFE' });
    const hobby = await guest.save('category', { name: 'Falconry' });
    const church = await guest.save('category', {
      name: 'Church',
      parentId: (await categoryNamed(guest, 'Giving')).id,
    });
    const entry = await guest.save(
      'entry',
      make.expense(account, { tags: ['trip'], ...splitInto(matched, hobby, church) }),
    );
    const tags = Array.from({ length: 30 }, (_, index) => `tag ${index}`);
    const full = await guest.save(
      'entry',
      make.expense(account, { tags, notes: 'Glove', ...splitInto(matched, hobby, church) }),
    );
    const kept = await guest.save(
      'budget',
      make.budget('private', { scope: 'category', scopeId: matched.id }),
    );
    const lost = [
      await guest.save('budget', make.budget('private', { scope: 'category', scopeId: hobby.id })),
      await guest.save('budget', make.budget('private', { exceptCategoryIds: [hobby.id] })),
      await guest.save('pledge', make.pledge('private', { categoryIds: [church.id] })),
    ];
    await guest.join(await owner.invite('member'));

    const got = await guest.pull();
    const giving = await categoryNamed(owner, 'Giving');
    assert.deepEqual(
      got.get(entry.id).splits.map(({ categoryId }) => categoryId),
      [cafe.id, null, giving.id],
    );
    assert.deepEqual(got.get(entry.id).tags, ['trip', 'Falconry', 'Church']);
    assertHas(got.get(kept.id), { scopeId: cafe.id, archived: false });
    for (const { id } of lost) assertHas(got.get(id), { archived: true });
    assertHas(got.get(full.id), { tags, notes: 'Glove\nFalconry, Church' });
    await guest.save('budget', { ...got.get(lost[0].id), name: 'Renamed' });
    assert.equal(await categoryNamed(owner, 'Falconry'), undefined);
    await assertSound(guest);
  });

  test('someone who comes back overwrites nothing of the halves that they left', async () => {
    const { owner, member, own, card, bridges } = await settledFamily();
    await remove(member, member);
    const accounts = [...(await member.pull('account')).values()];
    const { cursor } = await owner.changesSince();
    await member.join(await owner.invite('member'));

    assert.deepEqual(
      (await owner.changesSince(cursor)).changes.map(({ id }) => id),
      [member.member.id],
    );
    const got = await member.pull();
    assert.ok([card, ...own].every(({ id }) => got.has(id)));
    for (const { id, balance } of accounts) assertHas(got.get(id), { balance });
    const half = [...got.values()].find(({ amount, toAccountId }) => amount === '9.00' && toAccountId);
    assert.deepEqual((await member.request('GET', half.attachmentPath)).body, make.photo(bridges.out.id));
    assert.ok(half.attachmentPath.includes(half.id));
    for (const person of [owner, member]) await assertSound(person);
  });
});

describe('deleting a sign-in', () => {
  test("leaves the household and erases the person's own data", async () => {
    const { household, owner, member, purchase } = await settledFamily();
    const { email, password } = member;
    assertRefused(await member.request('DELETE', '/me', { password: 'not the one' }), 403);
    assert.equal((await member.request('DELETE', '/me', { password })).status, 204);

    assertRefused(await member.request('GET', '/me'), 401);
    assertRefused(await send(server, 'POST', '/auth/login', { email, password }), 401);
    assert.ok(!(await storedText(household.id)).includes('SECRET'));
    const photos = await server.db.selectFrom('photos').select('bytes').execute();
    assert.ok(!photos.some(({ bytes }) => bytes.includes(purchase.id)));
    await assertSound(owner);
    await register(server, 'Sam', { email });
  });

  test("takes a sole member's household with it", async () => {
    const person = await (await register(server)).createHousehold();
    await person.save('account', make.account('shared'));
    bodyOf(await person.request('DELETE', '/me', { password: person.password }));
    assert.equal(await storedText(person.household.id), '[[],[]]');
  });
});
