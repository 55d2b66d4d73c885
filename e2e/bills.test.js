import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays, localDayOf } from '#entities';
import { readCsv } from '../mobile/src/shared/export/testing/readBack.js';
import { make } from '../server/testing/index.js';
import { button, choose, fill, goBack, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const TODAY = localDayOf(new Date());

async function setUp(t) {
  const family = await startFamily(t);
  const bank = await family.owner.save(
    'account',
    make.account('shared', { name: 'Bank', openingBalance: '500' }),
  );
  return { ...family, bank };
}

test('a planned payment is due on Home and the calendar, and a member pays it offline in one tap', async (t) => {
  const { owner, member } = await setUp(t);
  const alex = await phoneOf(t, owner, '/bills');
  await tap(alex, 'Add planned payment');
  await tap(alex, 'Save');
  await sees(alex, 'Enter a name, such as Rent.');
  await fill(alex, { Name: 'Electricity', Amount: '86,20' });
  await assertAccessible(alex);
  await tap(alex, 'Save');
  await sees(alex, 'Upcoming', 'Due today');
  await tap(alex, 'Calendar');
  await button(alex, /today, something is due/).waitFor();

  const sam = await phoneOf(t, member);
  await sees(sam, 'Due soon');
  await sam.context().setOffline(true);
  await tap(sam, /Electricity/);
  await tap(sam, 'Pay');
  await tap(sam, 'Undo');
  await sees(sam, 'Due today');
  await tap(sam, 'Pay');
  await sees(sam, 'Mark as not paid', 'Next');
  await assertAccessible(sam);
  await goBack(sam);
  await sees(sam, 'USD 413.80');
  await seesNo(sam, 'Due soon');

  await sam.context().setOffline(false);
  await button(alex, /today, has entries, shown below/).waitFor();
  await sees(alex, '−$86.20');
  await assertAccessible(alex);
});

test('a card bill is entered on its card, and marking it paid makes the transfer', async (t) => {
  const { owner } = await setUp(t);
  const terms = {
    name: 'Visa',
    type: 'card',
    openingBalance: '-80',
    creditLimit: '1000',
    statementDay: 28,
    dueDay: 21,
  };
  const card = await owner.save('account', make.account('shared', terms));
  const alex = await phoneOf(t, owner, `/accounts/${card.id}`);
  await sees(alex, '$920.00');
  await tap(alex, 'Enter card bill');
  await tapInSheet(alex, 'Save');
  await tap(alex, /Statement of/);
  await tap(alex, 'Mark paid');
  await tap(alex, 'Save');
  await sees(alex, /^Paid$/, 'Bank → Visa');
  await assertAccessible(alex);
  await goBack(alex);
  await sees(alex, 'USD 0.00', '$1,000.00');
});

test('a viewer’s report opens its entries and exports, without anyone’s only-me spending', async (t) => {
  const { owner, viewer, bank } = await setUp(t);
  const secret = await owner.save('account', make.account('private'));
  await owner.save('entry', make.expense(secret, { date: TODAY, shop: 'Ring shop' }));
  await owner.save('entry', make.expense(bank, { date: TODAY, amount: '12.50', shop: 'Bakery' }));
  await owner.save('entry', make.expense(bank, { date: TODAY, amount: '20', isGiving: true }));
  await owner.save('plannedPayment', make.plannedPayment(bank, { dueDate: addDays(TODAY, -2) }));

  const kim = await phoneOf(t, viewer, '/reports');
  await choose(kim, 'Shop');
  await sees(kim, 'USD 32.50', 'Of which giving');
  await assertAccessible(kim);
  await tap(kim, /Bakery/);
  await sees(kim, '−$12.50');
  await seesNo(kim, '−$20.00');
  assert.doesNotMatch(kim.url(), /bakery/i);
  await goBack(kim);

  async function download(opener) {
    await tap(kim, opener);
    const [file] = await Promise.all([kim.waitForEvent('download'), tapInSheet(kim, /CSV/)]);
    return readCsv(await readFile(await file.path()));
  }
  assert.deepEqual((await download('Export')).map(({ Amount }) => Amount).sort(), ['12.50', '20.00']);
  await kim.goto('/settings');
  const everything = await download(/Export everything/);
  assert.equal(everything.filter(({ Record }) => Record === 'Entry').length, 2);

  await kim.goto('/bills');
  await sees(kim, '2 days overdue');
  assert.equal(await button(kim, /^Pay |^Add /).count(), 0);
});
