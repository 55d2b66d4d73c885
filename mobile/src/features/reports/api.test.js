import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECLARATIONS, fromMinor, monthOf, sum } from '@household-budget/entities';
import { seeded } from '../../../../scripts/seeded.js';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { renderDocument } from '../../shared/export/renderDocument.js';
import { readCsv, readSpreadsheet } from '../../shared/export/testing/readBack.js';
import { newId, put, remove } from '../../shared/store/changes.js';
import { openPhone } from '../../shared/testing/phone.js';
import { sumEntries } from '../entries/api.js';
import { NO_CATEGORY } from '../entries/filter.js';
import { loadReport, sumByMonth } from './api.js';
import { DIMENSIONS } from './dimensions.js';
import { reportDocument } from './document.js';
import { everythingDocument } from './everything.js';
import { shiftPeriod, yearOf } from './periods.js';

const MARCH = { flow: 'spent', ...monthOf(make.DAY) };

const split = (category, amount) => ({ categoryId: category?.id ?? null, amount });

async function setUp(t) {
  const family = await createFamily(await startTestServer(t));
  const phone = await openPhone(family.owner);
  const { store } = phone;
  const open = (fields) => phone.save('account', make.account('shared', fields));
  const [bank, food, home] = [
    await open({ name: 'Bank' }),
    await phone.save('category', { name: 'Food' }),
    await phone.save('category', { name: 'Home' }),
  ];
  const spend = (fields, on = bank) => phone.save('entry', make.expense(on, fields));
  const lines = async (filter = MARCH, by = 'category') =>
    (await loadReport(store, filter, by)).flatMap(({ currency, rows }) =>
      rows.map(({ title, minor }) => `${title} ${minor} ${currency}`),
    );
  return { ...family, phone, store, open, bank, food, home, spend, lines };
}

const csvOf = async (document) => readCsv((await renderDocument(await document, 'csv')).content);

test('a period holds its own days, and neither transfers, loans nor other currencies are added in', async (t) => {
  const { phone, open, bank, spend, lines } = await setUp(t);
  const euros = await open({ currency: 'EUR' });
  await spend({ amount: '40', date: '2027-03-31' });
  await spend({ amount: '5', date: '2027-04-01' });
  await spend({ amount: '7' }, euros);
  await spend({ amount: '1', isRefund: true });
  await phone.save('entry', make.transfer(bank, await open()));
  await phone.save('entry', make.lending(bank, await phone.save('loan', make.loan(bank))));

  assert.deepEqual(await lines(), ['No category 3900 USD', 'No category 700 EUR']);
  assert.deepEqual(await lines({ ...MARCH, ...shiftPeriod(MARCH, 1) }), ['No category 500 USD']);
});

test('an archived category keeps its spending, and a deleted entry leaves no split behind', async (t) => {
  const { phone, store, food, home, spend, lines } = await setUp(t);
  const entry = await spend({ amount: '90', splits: [split(food, '60'), split(home, '30')] });
  await phone.save('category', { ...home, archived: true });
  assert.deepEqual(await lines(), ['Food 6000 USD', 'Home 3000 USD']);

  await store.save([remove('entry', entry)], {});
  await store.sync();
  assert.deepEqual(await lines(), []);
  assert.deepEqual(await csvOf(reportDocument(store, { filter: MARCH, by: 'category' })), []);
});

test('every figure, under any filter, equals its entries and the rows that are exported', async (t) => {
  const { phone, store, open, bank, food, home, admin, owner } = await setUp(t);
  const random = seeded('reports');
  const fruit = await phone.save('category', { name: 'Fruit', parentId: food.id });
  const alms = await phone.save('category', { name: 'Alms', isGiving: true });
  const accounts = [bank, await open(), await open({ currency: 'EUR' })];
  const entries = Array.from({ length: 120 }, () => {
    const parts = [random.between(1, 5000), random.between(1, 5000)];
    return make.expense(random.pick(accounts), {
      id: newId(),
      amount: fromMinor(sum(parts), 'USD'),
      splits: parts.map((part) =>
        split(random.pick([food, fruit, home, alms, null]), fromMinor(part, 'USD')),
      ),
      date: random.pick(['2026-12-31', '2027-01-01', '2027-06-15', '2027-12-31']),
      shop: random.pick(['Café', 'CAFE', 'Market', null]),
      memberId: random.pick([owner, admin]).member.id,
      isGiving: random.chance(0.1),
      isRefund: random.chance(0.1),
    });
  });
  await store.save(
    entries.map((entry) => put('entry', entry)),
    {},
  );

  const summed = async (filter) => sum((await sumEntries(store, filter)).map(({ minor }) => minor));
  const narrowings = [
    {},
    { categoryIds: [food.id, NO_CATEGORY] },
    { categoryIds: [fruit.id], memberId: admin.member.id },
    { shop: 'cafe', accountIds: [bank.id] },
  ];
  for (const narrowing of narrowings) {
    const filter = { flow: 'spent', ...yearOf(make.DAY), ...narrowing };
    for (const by of Object.keys(DIMENSIONS)) {
      const report = await loadReport(store, filter, by);
      assert.ok(report.length > 0);
      for (const figure of report.flatMap((total) => [total, ...total.rows])) {
        assert.equal(figure.minor, await summed(figure.filter));
        assert.equal(figure.givingMinor, await summed({ ...figure.filter, givingOnly: true }));
      }
    }
    const dollars = { ...filter, currency: 'USD' };
    const rows = await csvOf(reportDocument(store, { filter: dollars, by: 'shop' }));
    assert.equal(sum(rows.map(({ Amount }) => Number(Amount.replace('.', '')))), await summed(dollars));
    assert.equal(sum((await sumByMonth(store, dollars)).map(({ minor }) => minor)), await summed(dollars));
  }
  const shops = await loadReport(store, { flow: 'spent', ...yearOf(make.DAY), currency: 'USD' }, 'shop');
  assert.equal(shops[0].rows.length, 3);
});

test('no decimals, and a third decimal, reach another phone’s balances and export', async (t) => {
  const { store, member, open, spend } = await setUp(t);
  const yen = await open({ currency: 'JPY', openingBalance: '8000' });
  const dinars = await open({ currency: 'BHD', openingBalance: '10.000' });
  await spend({ amount: '1200' }, yen);
  await spend({ amount: '1.235' }, dinars);
  await store.sync();

  const { store: other } = await openPhone(member);
  const balances = (await other.getMany([yen.id, dinars.id])).map(({ balance }) => balance);
  assert.deepEqual(balances, ['6800', '8.765']);
  const rows = await csvOf(reportDocument(other, { filter: MARCH, by: 'account' }));
  assert.deepEqual(rows.map((row) => row.Amount).sort(), ['1.235', '1200']);
});

test('exports keep each currency’s decimals, and text as text', async (t) => {
  const { store, open, spend } = await setUp(t);
  await spend(
    { amount: '1200', date: '2027-03-01' },
    await open({ currency: 'JPY', openingBalance: '8000' }),
  );
  await spend(
    { amount: '1.235', date: '2027-03-02', notes: 'Ψωμί, café 🎂' },
    await open({ currency: 'BHD', openingBalance: '10' }),
  );
  await spend({ amount: '12.50', isRefund: true, shop: '=1+1', notes: '@home' });

  const rows = await csvOf(reportDocument(store, { filter: MARCH, by: 'account' }));
  assert.deepEqual(
    rows.map((row) => [row.Amount, row.Currency, row.Shop, row.Notes]),
    [
      ['1200', 'JPY', '', ''],
      ['1.235', 'BHD', '', 'Ψωμί, café 🎂'],
      ['-12.50', 'USD', "'=1+1", "'@home"],
    ],
  );
  const printable = await reportDocument(store, {
    filter: MARCH,
    by: 'account',
    format: 'pdf',
    locale: 'en-US',
  });
  assert.match((await renderDocument(printable, 'pdf', { locale: 'en-US' })).html, /1,200<.*1\.235</s);
  const accounts = (await csvOf(everythingDocument(store, make.DAY))).filter(
    (row) => row.Record === 'Account',
  );
  assert.deepEqual(accounts.map((row) => row.Balance).sort(), ['112.50', '6800', '8.765']);
});

test('exporting everything holds every type of record, and nothing that is hidden from the reader', async (t) => {
  const { phone, store, open, bank, food, spend, member, lines } = await setUp(t);
  const save = (type, ...links) => phone.save(type, make[type](...links));
  await spend({ splits: [split(food, '10')] });
  const loan = await save('loan', bank);
  await save('pocketMove', await save('pocket', bank));
  await save('budgetMove', await save('budget', 'shared'));
  await save('listItem', await save('shoppingList', 'shared'));
  await save('cardBill', await open({ type: 'card' }));
  await Promise.all([save('pledge', 'shared'), save('incomePlan', bank), save('plannedPayment', bank)]);
  await store.sync();
  const secret = await member.save('account', make.account('private', { name: 'Ring fund' }));
  await member.save('account', make.account('balance'));
  await member.save('entry', make.expense(secret, { shop: 'Ring shop' }));
  await member.save('entry', make.transfer(secret, bank));
  await member.save('entry', make.lending(secret, loan));
  await store.sync();

  const document = await everythingDocument(store, make.DAY);
  const sheets = await readSpreadsheet((await renderDocument(document, 'xlsx')).content);
  assert.equal(sheets.length, DECLARATIONS.length);
  assert.match(JSON.stringify(sheets), /Category: Food, Amount: 10\.00/);
  assert.doesNotMatch(JSON.stringify(sheets), new RegExp(`Ring |${secret.id}`));
  assert.deepEqual(await lines(MARCH, 'shop'), ['No shop 1000 USD']);
});

test('a long export reads every page, reports progress and can be cancelled', async (t) => {
  const { store, bank } = await setUp(t);
  const batch = () => Array.from({ length: 300 }, () => put('entry', make.expense(bank, { id: newId() })));
  await store.save(batch(), {});
  await store.save(batch(), {});
  const exported = (options) => reportDocument(store, { filter: MARCH, by: 'member' }, options);

  const shares = [];
  assert.equal((await csvOf(exported({ onProgress: (share) => shares.push(share) }))).length, 600);
  assert.ok(shares[0] < 1 && shares.at(-1) === 1);
  await assert.rejects(exported({ signal: AbortSignal.abort() }), /cancelled/);
});

test('periods step by their own kind and length', () => {
  assert.deepEqual(shiftPeriod(monthOf('2028-01-31'), 1), { from: '2028-02-01', to: '2028-02-29' });
  assert.deepEqual(shiftPeriod(yearOf('2028-02-29'), -1), { from: '2027-01-01', to: '2027-12-31' });
  assert.deepEqual(shiftPeriod({ from: '2027-01-04', to: '2027-01-10' }, -1), {
    from: '2026-12-28',
    to: '2027-01-03',
  });
});
