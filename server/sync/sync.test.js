import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import {
  assertHas,
  assertRefused,
  bodyOf,
  createFamily,
  make,
  register,
  startTestServer,
  statusesOf,
} from '../testing/index.js';

const server = await startTestServer({ after });
const { owner, admin, member } = await createFamily(server);
const bank = await owner.save('account', make.account('shared'));

const page = async (person, query) =>
  bodyOf(await person.request('GET', `/sync?${new URLSearchParams(query)}`));
const at = (type, record, updatedAt) => ({ type, record: { ...record, updatedAt } });
const many = (count, build) => Array.from({ length: count }, (_, index) => build(index));
const idsOf = (changes) => changes.map((change) => change.id ?? change.record.id);

async function personWithEntries(count) {
  const person = await (await register(server)).createHousehold();
  const account = await person.save('account', make.account('shared'));
  const entries = many(count, () => person.change('entry', make.expense(account)));
  bodyOf(await person.push(entries));
  return { person, account, entries };
}

describe('pulling', () => {
  test('from the start gives the essentials first, then the rest newest first, without what was deleted', async () => {
    const { person, entries } = await personWithEntries(100);
    await person.delete('entry', entries.pop().record);
    const first = await page(person, { limit: 30 });
    assert.deepEqual([first.changes.length, first.more], [30, true]);
    assert.ok(Math.abs(Date.parse(first.serverTime) - server.now()) < 60_000);
    const rest = await person.changesSince(first.cursor, 30);
    assert.ok(rest.changes.every(({ type }) => type === 'entry'));
    const all = [...first.changes, ...rest.changes];
    assert.deepEqual(idsOf(all.filter(({ type }) => type === 'entry')), idsOf(entries).reverse());
    assert.deepEqual(await person.changesSince(rest.cursor), { changes: [], cursor: rest.cursor });
    for (const limit of [3, 7, all.length])
      assert.deepEqual(await person.changesSince(undefined, limit), { ...rest, changes: all });
  });

  test('gives 1,000 by default and 5,000 at most', async () => {
    const { person, account } = await personWithEntries(1000);
    for (let round = 0; round < 4; round++)
      bodyOf(await person.push(many(1000, () => person.change('entry', make.expense(account)))));
    assert.equal((await page(person, {})).changes.length, 1000);
    assert.equal((await page(person, { limit: 9999 })).changes.length, 5000);
    for (const limit of ['0', '-1', '1.5', 'all'])
      assertRefused(await person.request('GET', `/sync?limit=${limit}`), 422);
  });

  test('misses nothing that is written between pages or by several writers at once', async () => {
    const { person, account, entries } = await personWithEntries(60);
    const phone = new Map();
    let cursor = '';
    async function pullOnce() {
      const reply = await page(person, { since: cursor, limit: 9 });
      for (const { id, record } of reply.changes) phone[record ? 'set' : 'delete'](id, record);
      cursor = reply.cursor;
      return reply.more;
    }
    for (let round = 0; round < 10; round++) {
      await Promise.all([
        pullOnce(),
        person.save('entry', make.expense(account)),
        person.save('entry', { ...entries[round].record, amount: '3' }),
        person.delete('entry', entries[59 - round].record),
      ]);
    }
    while (await pullOnce());
    assert.deepEqual(phone, await person.pull());
    assertHas(phone.get(account.id), { balance: '-430.00' });
  });

  test("a cursor that is malformed, someone else's or from before a restore is reset", async (t) => {
    const { cursor } = await member.changesSince();
    for (const since of ['nonsense', '0', '%00', `${cursor}x`, `${cursor}&since=${cursor}`]) {
      assertRefused(await member.request('GET', `/sync?since=${since}`), 409, 'cursor_reset');
    }
    assertRefused(await admin.request('GET', `/sync?since=${cursor}`), 409, 'cursor_reset');

    const own = await startTestServer(t);
    const person = await (await register(own)).createHousehold();
    const before = await person.changesSince();
    await own.db.updateTable('settings').set({ value: 'restored' }).where('name', '=', 'epoch').execute();
    assertRefused(await person.request('GET', `/sync?since=${before.cursor}`), 409, 'cursor_reset');
  });

  test('ids are scoped to the household', async () => {
    const stranger = await (await register(server)).createHousehold();
    assertRefused(await stranger.trySave('entry', make.expense(bank)), 422, 'unknown_reference');
    await stranger.save('account', { ...bank, name: 'Mine now' });
    assertHas(await owner.view(bank), { name: bank.name });
  });
});

describe('pushing', () => {
  test('a retry stores nothing twice and wakes nobody', async () => {
    const account = await member.save('account', make.account('shared'));
    const socket = await owner.listen();
    const change = member.change('entry', make.expense(account, { amount: '25' }));
    const replies = await Promise.all(many(3, () => member.push([change])));
    assert.deepEqual(replies.flatMap(statusesOf), Array(3).fill('applied'));
    const marker = await member.save('category', { name: 'Marker' });
    while (!socket.events.at(-1)?.ids.includes(marker.id)) await once(socket, 'household:changed');
    assert.deepEqual(
      socket.events.map(({ ids }) => ids.sort()),
      [[account.id, change.record.id].sort(), [marker.id]],
    );
    assertHas(await owner.view(account), { balance: '75.00' });
  });

  test('a retry is applied although the server set another member and spelling', async () => {
    const own = await member.save('account', make.account('private'));
    const lineItems = [{ name: 'Eggs', qty: 2, price: '5' }];
    const change = member.change('entry', make.expense(own, { memberId: owner.member.id, lineItems }));
    assert.deepEqual(statusesOf(await member.push([change, change])), ['applied', 'applied']);
    assert.equal((await member.view(change.record)).lineItems[0].qty, '2');
  });

  test('is all or nothing, names the record at fault, and may refer back', async () => {
    const account = member.change('account', make.account('shared'));
    const good = member.change('entry', make.expense(account.record));
    const bad = member.change('entry', make.expense(account.record, { amount: '-1' }));
    const { cursor } = await owner.changesSince();
    const reply = await member.push([account, good, bad]);
    assertRefused(reply, 422);
    assert.equal(reply.body.error.id, bad.record.id);
    assert.deepEqual(await owner.changesSince(cursor), { changes: [], cursor });
    assert.deepEqual(statusesOf(await member.push([account, good])), ['applied', 'applied']);
  });

  test('the last write wins, deletions included', async () => {
    const entry = { ...make.expense(bank), id: randomUUID() };
    const write = async (fields, day) =>
      statusesOf(await member.push([at('entry', { ...entry, ...fields }, `2020-01-0${day}T00:00:00Z`)]))[0];
    assert.equal(await write({ notes: 'first' }, 2), 'applied');
    assert.equal(await write({ notes: 'earlier' }, 1), 'stale');
    assert.equal(await write({ notes: 'same time' }, 2), 'stale');
    assert.equal(await write({ deleted: true }, 1), 'stale');
    assertHas(await owner.view(entry), { notes: 'first' });
    assert.equal(await write({ deleted: true }, 4), 'applied');
    assert.equal(await write({ deleted: true }, 4), 'applied');
    assert.equal(await write({ notes: 'too late' }, 3), 'stale');
    assert.equal(await owner.view(entry), undefined);
    assert.equal(await write({ notes: 'back' }, 5), 'applied');
    assertHas(await owner.view(entry), { notes: 'back' });
  });

  test('a clock in the future cannot lock a record, and its retry undoes nothing', async () => {
    const change = at('entry', { ...make.expense(bank), id: randomUUID() }, '2199-01-01T00:00:00Z');
    bodyOf(await member.push([change]));
    const stored = await admin.view(change.record);
    assert.ok(Date.parse(stored.updatedAt) <= server.now());
    assert.deepEqual(statusesOf(await member.push([change])), ['applied']);
    await admin.save('entry', { ...stored, notes: 'Later' });
    server.advanceClock(1000);
    assert.deepEqual(statusesOf(await member.push([change])), ['stale']);
    assertHas(await admin.view(stored), { notes: 'Later' });
  });

  test("amounts come back with the currency's decimals, and the currency is fixed", async () => {
    for (const [currency, sent, stored] of [
      ['USD', '12.5', '12.50'],
      ['JPY', '1200', '1200'],
      ['BHD', '3.25', '3.250'],
    ]) {
      const account = await owner.save('account', make.account('shared', { currency, openingBalance: sent }));
      assertHas(await member.view(account), { openingBalance: stored, balance: stored });
      assertRefused(
        await owner.trySave('account', { ...account, currency: 'CHF', openingBalance: '1' }),
        422,
      );
    }
  });
});

describe('deleting', () => {
  async function allocatedIncome() {
    const pocket = await owner.save('pocket', make.pocket(bank));
    const budget = await owner.save('budget', make.budget('shared'));
    const savings = await owner.save('account', make.account('shared'));
    const income = await owner.save('entry', make.income(bank));
    const link = { entryId: income.id };
    const allocations = [
      await owner.save('pocketMove', make.pocketMove(pocket, link)),
      await owner.save('budgetMove', make.budgetMove(budget, link)),
      await owner.save('entry', make.transfer(bank, savings, link)),
    ];
    return { pocket, budget, income, allocations };
  }

  test('allocations go with their income, and come back with it', async () => {
    const { pocket, income, allocations } = await allocatedIncome();
    const { cursor } = await member.changesSince();
    const { updatedAt } = await owner.delete('entry', income);
    const removed = (await member.changesSince(cursor)).changes.filter((change) => change.removed);
    assert.deepEqual(idsOf(removed).sort(), idsOf([income, ...allocations]).sort());
    assertHas(await member.view(pocket), { allocated: '0.00' });

    await owner.save('entry', { ...income, updatedAt });
    const got = await member.pull();
    assert.ok(allocations.every(({ id }) => got.has(id)));
    assertHas(got.get(pocket.id), { allocated: '5.00' });
  });

  test('allocations of a stale income are stale', async () => {
    const { pocket, income } = await allocatedIncome();
    const move = owner.change('pocketMove', make.pocketMove(pocket, { entryId: income.id }));
    const reply = await owner.push([at('entry', { ...income, amount: '99' }, '2020-01-01T00:00:00Z'), move]);
    assert.deepEqual(statusesOf(reply), ['stale', 'stale']);
  });

  test('a stale income neither changes nor deletes its allocations, in any order', async () => {
    const { pocket, income, allocations } = await allocatedIncome();
    const [move, , transfer] = allocations;
    const changes = [
      owner.change('pocketMove', { ...move, amount: '1' }),
      owner.change('entry', { ...transfer, deleted: true }),
      at('entry', { ...income, amount: '99' }, '2020-01-01T00:00:00Z'),
    ];
    for (const list of [changes, changes.toReversed()]) {
      assert.deepEqual(statusesOf(await owner.push(list)), ['stale', 'stale', 'stale']);
    }
    assertHas(await member.view(pocket), { allocated: '5.00' });
    assert.ok(await member.view(transfer));
  });

  test('moves and items go with their pocket, budget or list, and late ones are stale', async () => {
    const homes = [
      ['pocket', make.pocket(bank), 'pocketMove'],
      ['budget', make.budget('shared'), 'budgetMove'],
      ['shoppingList', make.shoppingList('shared'), 'listItem'],
    ];
    for (const [homeType, fields, type] of homes) {
      const home = await owner.save(homeType, fields);
      const inside = await owner.save(type, make[type](home));
      const { updatedAt } = await owner.delete(homeType, home);
      assert.equal(await member.view(inside), undefined);
      assert.deepEqual(statusesOf(await owner.trySave(type, make[type](home))), ['stale']);
      await owner.save(homeType, { ...home, updatedAt });
      assert.ok(await member.view(inside));
    }
  });

  test('other links to a deleted record become null', async () => {
    const purchase = await owner.save('entry', make.expense(bank));
    const refund = await owner.save('entry', make.expense(bank, { isRefund: true, refundOf: purchase.id }));
    const { cursor } = await member.changesSince();
    await owner.delete('entry', purchase);
    const { changes } = await member.changesSince(cursor);
    assertHas(changes.find(({ id }) => id === refund.id).record, { refundOf: null });
  });

  test('a loan is deleted only after its entries, and a late entry brings it back', async () => {
    const loan = await owner.save('loan', make.loan(bank));
    const lent = await owner.save('entry', make.lending(bank, loan));
    const deletions = [
      ['entry', lent],
      ['loan', loan],
    ].map(([type, record]) => owner.change(type, { ...record, deleted: true }));
    assertRefused(await owner.push([deletions[1]]), 422, 'loan_has_entries');
    bodyOf(await owner.push(deletions));
    await member.save('entry', make.lending(bank, loan, { amount: '7' }));
    assertHas(await member.view(loan), { principal: '7.00', status: 'open' });
  });
});

describe('limits and bad records', () => {
  const splits = (count) => ({ amount: String(count), splits: many(count, () => ({ amount: '1' })) });
  const items = (count) => ({ lineItems: many(count, () => ({ name: 'Egg', qty: '1', price: '1' })) });
  const tags = (count) => ({ tags: many(count, String) });

  test('each limit is allowed, and one more is a 422 that names it', async () => {
    const edges = [
      [15, { amount: `${'9'.repeat(13)}.99` }, { amount: `${'9'.repeat(14)}.99` }],
      [200, { shop: 'x'.repeat(200) }, { shop: 'x'.repeat(201) }],
      [2000, { notes: 'x'.repeat(2000) }, { notes: 'x'.repeat(2001) }],
      [100, splits(100), splits(101)],
      [500, items(500), items(501)],
      [30, tags(30), tags(31)],
      [1900, { date: '1900-01-01' }, { date: '1899-12-31' }],
      [2200, { date: '2200-12-31' }, { date: '2201-01-01' }],
    ];
    for (const [limit, within, past] of edges) {
      await member.save('entry', make.expense(bank, within));
      const reply = await member.trySave('entry', make.expense(bank, past));
      assertRefused(reply, 422);
      assert.ok(reply.body.error.message.includes(limit), reply.body.error.message);
    }
  });

  test('too many changes or bytes are a 413', async () => {
    assertRefused(await member.push(many(1001, () => ({}))), 413);
    assertRefused(await member.push(['x'.repeat(5 * 1024 * 1024)]), 413);
  });

  test('an entry that breaks a rule is a 422', async () => {
    const euros = await owner.save('account', make.account('shared', { currency: 'EUR' }));
    const loan = await owner.save('loan', make.loan(bank));
    const broken = [
      ...[12.5, '0', '1.005', '1e3', '1,5', '', null].map((amount) => ({ amount })),
      ...['2027-02-30', '15/03/2027', '2027-03-15T00:00:00Z'].map((date) => ({ date })),
      ...['not-a-uuid', '\0', 7].map((id) => ({ id })),
      ...[{ currency: 'EUR' }, { kind: 'gift' }, { notes: 'a\0b' }, { tags: 'one' }, { noCash: true }],
      { splits: [{ amount: '4' }] },
      { splits: [null] },
      make.transfer(bank, bank),
      make.transfer(bank, euros),
      make.lending(bank, loan, { direction: 'in' }),
      make.lending(euros, loan),
    ];
    for (const fields of broken)
      assertRefused(await member.trySave('entry', make.expense(bank, fields)), 422);
    const record = { ...make.expense(bank), id: randomUUID() };
    for (const change of [
      null,
      [],
      { type: 'entry' },
      { type: '__proto__', record },
      at('entry', record, 'today'),
    ]) {
      assertRefused(await member.push([change]), 422);
    }
  });

  test('awkward text is stored and read back unchanged', async () => {
    const notes = 'Ψωμί 🎂 \ud83c "); drop table records; -- <b>\n\\u0000';
    assertHas(await owner.view(await member.save('entry', make.expense(bank, { notes }))), { notes });
  });
});
