import assert from 'node:assert/strict';
import { test } from 'node:test';
import { givingYearOf, LIMITS, minorIn } from '@household-budget/entities';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { renderDocument } from '../../shared/export/renderDocument.js';
import { readCsv, readSpreadsheet } from '../../shared/export/testing/readBack.js';
import { openPhone } from '../../shared/testing/phone.js';
import { loadGifts, loadGivingYear, loadPledges, markReceiptReceived, renewPledge } from './api.js';
import { renameRecipient } from './rename.js';
import { givingStatement } from './statement.js';

const YEAR = givingYearOf(make.DAY, '01-01');

const giftTo = (recipient, on, amount, fields) =>
  make.expense(on, { amount, isGiving: true, giving: { recipient }, ...fields });

const statementOf = (store, choices) =>
  givingStatement(store, { range: YEAR, today: make.DAY, locale: 'en-US', ...choices });

const fileOf = async (document, format) => (await renderDocument(await document, format)).content;

async function setUp(t) {
  const family = await createFamily(await startTestServer(t));
  const bank = await family.owner.save('account', make.account('shared'));
  const phone = await openPhone(family.owner);
  const give = (recipient, amount, fields) => phone.save('entry', giftTo(recipient, bank, amount, fields));
  return { ...family, bank, phone, store: phone.store, give };
}

test('the year counts giving splits, takes off refunds, and keeps goods and currencies apart', async (t) => {
  const { bank, phone, store, give } = await setUp(t);
  const parent = (await store.all('category')).find(({ isGiving }) => isGiving);
  const zakat = await phone.save('category', { name: 'Zakat', parentId: parent.id });
  const yen = await phone.save('account', make.account('shared', { currency: 'JPY' }));
  const splits = [
    { categoryId: zakat.id, amount: '4' },
    { categoryId: null, amount: '6' },
  ];
  await phone.save('entry', make.expense(bank, { shop: 'Market', splits }));
  await phone.save('entry', make.income(bank, { amount: '1000' }));
  await phone.save('entry', giftTo('Temple', yen, '1200'));
  const first = await give('Food bank', '100');
  await give('food BANK', '30', { isRefund: true, refundOf: first.id });
  await give('Food bank', '55', { noCash: true });
  await give('Food bank', '7', { date: '2026-03-15' });
  await give('Food bank', '8', { date: '2026-03-16' });

  const [usd, jpy] = await loadGivingYear(store, YEAR, make.DAY);
  assert.deepEqual([usd.minor, usd.inKindMinor, usd.income, jpy.minor], [7400, 5500, 100_000, 1200]);
  assert.deepEqual([usd.before.soFar, usd.before.whole], [700, 1500]);

  const opened = async (filter) =>
    minorIn(await loadGifts(store, { ...YEAR, currency: 'USD', only: 'money', ...filter }));
  for (const { key, minor } of usd.byKind) assert.equal(await opened({ kindId: key }), minor);
  for (const { gifts, minor } of usd.byRecipient)
    assert.equal(await opened({ recipientOf: gifts[0].id }), minor);
});

test('gifts and income on accounts that are not shared reach nobody else', async (t) => {
  const { admin, phone, store, give } = await setUp(t);
  await give('Food bank', '40');
  await phone.save('pledge', make.pledge('shared', { amount: null, percent: '10' }));
  await store.sync();
  const dana = (await openPhone(admin)).store;
  async function allThatDanaGets() {
    await dana.sync();
    const statement = statementOf(dana, { withPrivate: true });
    return Promise.all([
      loadGivingYear(dana, YEAR, make.DAY),
      loadGifts(dana),
      loadPledges(dana, make.DAY),
      statement,
    ]);
  }
  const before = await allThatDanaGets();

  for (const visibility of ['private', 'balance']) {
    const own = await phone.save('account', make.account(visibility));
    await phone.save('entry', giftTo('Secret cause', own, '25'));
    await phone.save('entry', make.income(own, { amount: '500' }));
  }
  await phone.save('pledge', make.pledge('private', { name: 'Quiet', recipient: 'Secret cause' }));
  await store.sync();
  assert.deepEqual(await allThatDanaGets(), before);

  const [shared] = await loadPledges(store, make.DAY);
  assert.deepEqual(
    [shared.given, shared.privateMinor, shared.target, shared.privateIncome],
    [9000, 5000, 10_000, 100_000],
  );
  assert.doesNotMatch(JSON.stringify(await statementOf(store)), /Secret/);
  const asked = await statementOf(store, { withPrivate: true });
  assert.match(JSON.stringify(asked), /with private gifts.*only Alex sees.*Secret cause/);
});

test('the statement equals the screen, and names stay text', async (t) => {
  const { admin, store, give } = await setUp(t);
  const names = ['<b>', '=1+1', 'Ψωμί 🎂'];
  for (const name of names) await give(name, '12.50');
  const marked = await give('<b>', '100', {
    giving: { recipient: '<b>', deductible: true },
    memberId: admin.member.id,
  });
  await give('<b>', '20', { isRefund: true, refundOf: marked.id });
  await give('=1+1', '9', { noCash: true });
  const [total] = await loadGivingYear(store, YEAR, make.DAY);

  const lines = readCsv(await fileOf(statementOf(store), 'csv'));
  const added = (rows, column) => rows.reduce((all, row) => all + Math.round(100 * row[column]), 0);
  assert.deepEqual(
    [added(lines, 'Money given'), added(lines, 'Goods and payroll')],
    [total.minor, total.inKindMinor],
  );
  assert.deepEqual([...new Set(lines.map(({ Recipient }) => Recipient))], ['<b>', "'=1+1", 'Ψωμί 🎂']);

  const [summary, details] = await readSpreadsheet(await fileOf(statementOf(store), 'xlsx'));
  const amountBeside = (label) => summary.rows.find(([first]) => first === label)[2];
  for (const { name, minor } of total.byRecipient) assert.equal(amountBeside(name), minor / 100);
  assert.equal(amountBeside('Total'), total.minor / 100);
  assert.equal(details.rows.filter(([first]) => first instanceof Date).length, total.gifts.length);

  const given = async (choices) =>
    added(readCsv(await fileOf(statementOf(store, choices), 'csv')), 'Money given');
  assert.equal(await given({ deductibleOnly: true }), 8000);
  assert.equal(await given({ memberId: admin.member.id }), 10_000);
  await assert.rejects(statementOf(store, { range: givingYearOf('2020-01-01', '01-01') }), /No gifts match/);
});

test('a merge changes what the member may edit, over several Saves, and counts the rest', async (t) => {
  const { owner, member, bank } = await setUp(t);
  await owner.save('entry', giftTo('Foodbank', bank, '5'));
  await owner.save('pledge', make.pledge('shared', { recipient: 'Foodbank' }));
  const own = await member.save('pledge', make.pledge('private', { recipient: 'foodbank' }));
  const notes = 'ü'.repeat(LIMITS.noteLength);
  await member.push(
    Array.from({ length: 230 }, () => member.change('entry', giftTo('FOODBANK', bank, '1', { notes }))),
  );
  const phone = await openPhone(member);
  const { store } = phone;

  const { renamedIds, left, undo } = await renameRecipient(store, 'foodbank', 'Food bank');
  assert.deepEqual([renamedIds.length, left], [230, { gifts: 1, plans: 1 }]);
  await store.flush();
  const [{ byRecipient }] = await loadGivingYear((await openPhone(owner)).store, YEAR, make.DAY);
  assert.deepEqual(
    byRecipient.map(({ name, minor }) => `${name} ${minor}`),
    ['Food bank 23000', 'Foodbank 500'],
  );
  assert.equal((await loadPledges(store, make.DAY, { id: own.id }))[0].given, 23_000);

  await phone.save('entry', { ...(await store.get(renamedIds[0])), notes: 'Edited meanwhile' });
  await undo();
  const [undone] = await loadGivingYear(store, YEAR, make.DAY);
  assert.deepEqual(
    undone.byRecipient.map(({ minor }) => minor),
    [23_500],
  );
  assert.equal((await store.get(own.id)).recipient, own.recipient);
  assert.equal((await store.get(renamedIds[0])).notes, 'Edited meanwhile');
});

test('a renewed pledge leaves this year’s alone, and the server refuses a bad one', async (t) => {
  const { owner, phone, store, give } = await setUp(t);
  await give('Food bank', '40');
  await renewPledge(store, await phone.save('pledge', make.pledge('shared')));
  await store.flush();
  assert.deepEqual(
    (await loadPledges(store, make.DAY)).map(({ pledge, given, isRenewed }) => [
      pledge.end,
      given,
      isRenewed,
    ]),
    [
      ['2028-12-31', 0, false],
      ['2027-12-31', 4000, true],
    ],
  );
  for (const fields of [{ amount: null, percent: '100.5' }, { end: '2026-12-31' }]) {
    assert.equal((await owner.push([owner.change('pledge', make.pledge('shared', fields))])).status, 422);
  }
});

test('no statement is made from part of the history, and a deleted gift takes no receipt', async (t) => {
  const { store, give } = await setUp(t);
  await give('Food bank', '100');
  await assert.rejects(statementOf({ ...store, isComplete: () => false }), /still arriving/);
  await assert.rejects(markReceiptReceived(store, { id: 'gone' }), /has been deleted/);
});
