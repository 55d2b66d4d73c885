import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, fromMinor, sum } from '@household-budget/entities';
import * as fc from 'fast-check';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { newId, put, remove } from '../../shared/store/changes.js';
import { openPhone } from '../../shared/testing/phone.js';
import { correctBalance } from '../accounts/api.js';
import { loadHabits, usualAt } from '../entryForm/api.js';
import { listEntries, runningBalances, sumEntries } from './api.js';
import { NO_CATEGORY } from './filter.js';

async function setUp(t) {
  const family = await createFamily(await startTestServer(t));
  const phone = await openPhone(family.owner);
  const bank = await phone.save('account', make.account('shared', { openingBalance: '500' }));
  const [food, home] = [
    await phone.save('category', { name: 'Food' }),
    await phone.save('category', { name: 'Home' }),
  ];
  const spent = async (filter) =>
    sum((await sumEntries(phone.store, { flow: 'spent', ...filter })).map(({ minor }) => minor));
  const found = async (filter) => (await listEntries(phone.store, filter)).entries.map(({ shop }) => shop);
  return { ...family, phone, store: phone.store, bank, food, home, spent, found };
}

const split = (category, amount) => ({ categoryId: category?.id ?? null, amount });

test('search covers shop, notes, tags, items and amount, whatever the case, accents or digits', async (t) => {
  const { phone, bank, found } = await setUp(t);
  const lineItems = [{ name: 'Crème brûlée', price: '3' }];
  await phone.save(
    'entry',
    make.expense(bank, { shop: 'Café', notes: 'Ψωμί 100%', tags: ['Straße'], lineItems, amount: '12.50' }),
  );
  await phone.save('entry', make.expense(bank, { shop: 'Other' }));

  for (const text of ['CAFE', ' ψωμι ', 'strasse', 'brulee cafe', '12,50', '$12.50', '12,50€', '١٢٫٥', '%']) {
    assert.deepEqual(await found({ text, locale: 'en-US' }), ['Café'], text);
  }
  for (const text of ['_', "'; DROP TABLE entries --", 'cafe other'])
    assert.deepEqual(await found({ text }), [], text);
  assert.deepEqual(await found({ tag: 'STRASSE' }), ['Café']);
  assert.deepEqual(await found({ tag: 'stra' }), []);
});

test('search finds a loan’s entries by its person, unless the loan is hidden from the reader', async (t) => {
  const { admin, phone, store, bank } = await setUp(t);
  const own = await phone.save('account', make.account('private'));
  const loan = await phone.save('loan', make.loan(own, { counterparty: 'Inês' }));
  await phone.save('entry', make.lending(own, loan));
  await phone.save('entry', make.repayment(bank, loan));
  await store.sync();
  const count = async (reader, text) => (await listEntries(reader, { text, byPerson: true })).entries.length;
  const dana = (await openPhone(admin)).store;
  assert.deepEqual([await count(store, 'INES'), await count(dana, 'ines'), await count(dana, '')], [2, 0, 1]);
});

test('only the matching part of a split counts, with child categories, and none of it once deleted', async (t) => {
  const { phone, store, bank, food, home, spent } = await setUp(t);
  const fruit = await phone.save('category', { name: 'Fruit', parentId: food.id });
  const splits = [split(fruit, '60'), split(home, '25'), split(null, '5')];
  const entry = await phone.save('entry', make.expense(bank, { amount: '90', splits }));
  await phone.save('category', { ...home, archived: true });

  assert.equal(await spent({ categoryIds: [food.id] }), 6000);
  assert.equal(await spent({ categoryIds: [home.id] }), 2500);
  assert.equal(await spent({ categoryIds: [NO_CATEGORY] }), 500);
  assert.equal(await spent({ exceptCategoryIds: [food.id] }), 3000);

  await store.save([remove('entry', entry)], { label: 'Delete' });
  await store.sync();
  assert.equal(await spent({}), 0);
});

test('paying a card, correcting a balance and archiving an account are not spending', async (t) => {
  const { phone, store, bank, spent } = await setUp(t);
  const card = await phone.save('account', make.account('shared', { type: 'card', openingBalance: '0' }));
  await phone.save('entry', make.expense(card, { amount: '80' }));
  await phone.save('entry', make.transfer(bank, card, { amount: '80' }));
  await phone.save('account', { ...card, archived: true });
  await correctBalance(store, await store.get(bank.id), '400', make.DAY);

  assert.equal(await spent({}), 8000);
  assert.deepEqual(
    (await store.getMany([bank.id, card.id])).map(({ balance }) => balance),
    ['400.00', '0.00'],
  );
  assert.equal((await listEntries(store, { accountIds: [bank.id] })).entries.length, 2);
});

test('nothing on another member’s only-me account is found, counted or suggested', async (t) => {
  const { member, store, food, spent, found } = await setUp(t);
  await store.sync();
  const secret = await member.save('account', make.account('private'));
  await member.save(
    'entry',
    make.expense(secret, { shop: 'Ring shop', tags: ['ring'], splits: [split(food, '10')] }),
  );
  await store.sync();

  assert.deepEqual([await found({ text: 'ring' }), await spent({})], [[], 0]);
  assert.deepEqual(await loadHabits(store), {
    shops: [],
    payers: [],
    tags: [],
    categoryIds: [],
    accountIds: [],
    incomeAccountIds: [],
  });
  assert.deepEqual(await usualAt(store, 'ring shop', 'expense'), {
    categoryId: undefined,
    accountId: undefined,
  });
});

test('pages hold each entry once, newest first, and running balances end at the opening balance', async (t) => {
  const { phone, store } = await setUp(t);
  const step = fc.record({ shape: fc.nat(4), day: fc.nat(3), minor: fc.integer({ min: 1, max: 9999 }) });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1 }),
    fc.integer({ min: 1, max: 4 }),
    async (steps, limit) => {
      const [ours, other] = [
        await phone.save('account', make.account('shared')),
        await phone.save('account', make.account('shared')),
      ];
      const shapes = [
        make.expense(ours),
        make.income(ours),
        make.expense(ours, { isRefund: true }),
        make.transfer(ours, other),
        make.transfer(other, ours),
      ];
      const records = steps.map(({ shape, day, minor }) => ({
        ...shapes[shape],
        id: newId(),
        date: addDays(make.DAY, day),
        amount: fromMinor(minor, 'USD'),
      }));
      const last = { ...make.income(ours), id: newId(), date: addDays(make.DAY, -1) };
      await store.save(
        [...records, last].map((record) => put('entry', record)),
        { label: 'Steps' },
      );

      const listed = [];
      for (let page = { next: null }; page.next !== undefined;) {
        page = await listEntries(store, { accountIds: [ours.id, other.id] }, { after: page.next, limit });
        listed.push(...page.entries);
      }
      assert.equal(new Set(listed.map(({ id }) => id)).size, records.length + 1);
      assert.deepEqual(
        listed.map(({ date }) => date),
        [...records, last]
          .map(({ date }) => date)
          .sort()
          .reverse(),
      );
      assert.equal(runningBalances(await store.get(ours.id), listed).get(last.id), 11000n);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 20 });
});
