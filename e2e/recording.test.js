import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, localDayOf } from '#entities';
import { startMockBanks } from '../server/rates/testing/mockBanks.js';
import { account, expense } from '../server/testing/records.js';
import { button, choose, field, fill, goBack, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible, screenshot } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const entriesOf = async (person) => [...(await person.pull('entry')).values()];

const hasValue = (page, label, value) =>
  field(page, label)
    .and(page.locator(`[value="${value}"]`))
    .waitFor();

async function attachPhoto(page) {
  const buffer = await page.screenshot();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'From gallery');
  await (await chooser).setFiles({ name: 'ring.png', mimeType: 'image/png', buffer });
  await button(page, 'Enlarge the photo').waitFor();
}

test('a split bill with items, tags and a photo outlasts a reload, is found, refunded and undeleted', async (t) => {
  const { owner, member } = await startFamily(t);
  await owner.save('account', account('shared', { name: 'Joint' }));
  const page = await phoneOf(t, owner, '/entries/new', { locale: 'de-DE' });

  await fill(page, { Amount: '6,50+3,50', Shop: 'Café Lumière' });
  await choose(page, 'Groceries');
  await tap(page, 'Split');
  await sees(page, /10,00.*left to split/);
  await tap(page, 'Add a part');
  await tap(page, 'Split evenly');
  await hasValue(page, 'Part 1', '3,34');
  await sees(page, 'The parts add up');
  await screenshot(page, 'entry-split');
  await tap(page, /^Who spent/);
  await choose(page, 'Sam');
  await tap(page, 'Add an item');
  await fill(page, {
    Tags: '#Holiday, holiday, cake',
    'Item 1': 'Éclair',
    Quantity: '2',
    'Price each': '4,60',
  });
  await sees(page, /items add up to 9,20/);
  await attachPhoto(page);
  await assertAccessible(page);

  await page.waitForFunction(() =>
    Object.entries(localStorage).some(([key, text]) => key.endsWith('draft/new') && text.length > 1500),
  );
  await page.reload();
  await sees(page, 'This is where you left off');
  await tap(page, 'Save');
  await sees(page, 'Up to date', /90,00/);
  const [saved] = await entriesOf(member);
  assert.deepEqual(
    saved.splits.map(({ amount }) => amount),
    ['3.34', '3.33', '3.33'],
  );
  assert.deepEqual(
    [saved.tags, saved.memberId, saved.lineItems[0].price],
    [['holiday', 'cake'], member.member.id, '4.60'],
  );
  assert.equal(
    (await member.request('GET', `/attachments/${saved.id}`)).headers.get('content-type'),
    'image/jpeg',
  );

  const sam = await phoneOf(t, member, '/entries');
  await fill(sam, { Search: 'nothing like it' });
  await sees(sam, 'Nothing matches');
  await fill(sam, { Search: 'ECLAIR lumiere' });
  await tap(sam, /Café Lumière/);
  await sees(sam, 'Recorded by Alex');
  await button(sam, 'Enlarge the photo').waitFor();
  await screenshot(sam, 'entry');
  await assertAccessible(sam);
  await tap(sam, 'More');
  await tapInSheet(sam, 'Record a refund');
  await tap(sam, 'Save');
  await sees(page, /100,00/);

  await tap(page, /Café Lumière.*Refund/);
  await tap(page, 'More');
  await tapInSheet(page, 'Delete');
  await sees(page, /90,00/);
  await tap(page, 'Undo');
  await sees(page, /100,00/);
});

test('the form learns a shop, adds another, and keeps each currency’s decimals', async (t) => {
  const { owner } = await startFamily(t);
  const yen = await owner.save(
    'account',
    account('private', { name: 'Yen', currency: 'JPY', openingBalance: '8000' }),
  );
  const page = await phoneOf(t, owner, `/accounts/${yen.id}`);

  await tap(page, 'Add entry');
  await sees(page, 'Only you will see this.');
  await fill(page, { Amount: '12.5', Shop: 'Northway' });
  await choose(page, 'Fuel');
  await tap(page, 'Save and add another');
  await sees(page, /no decimals/);
  await fill(page, { Amount: '１２００' });
  await tap(page, 'Save and add another');
  await hasValue(page, 'Shop', '');
  await fill(page, { Amount: '300', Shop: ' NORTHWAY' });
  await page.getByRole('radio', { name: 'Fuel', checked: true }).waitFor();
  await tap(page, 'Save');
  await sees(page, 'JPY 6,500', '¥6,800');

  await tap(page, 'More');
  await tapInSheet(page, 'Correct the balance');
  await fill(page, { 'What it really holds': '6000' });
  await tapInSheet(page, 'Save');
  await sees(page, 'JPY 6,000', 'Balance correction');
  await screenshot(page, 'account');
  await page.goto('/entries');
  await tap(page, 'Filters');
  await choose(page, 'Expenses');
  await screenshot(page, 'filters');
  await tapInSheet(page, 'Show entries');
  await sees(page, '¥1,500');
  await screenshot(page, 'entries');
});

test('a transfer between currencies takes the bank’s rate, or works out any third figure', async (t) => {
  const banks = await startMockBanks({ ecb: { [addDays(localDayOf(new Date()), -2)]: { USD: '1.25' } } });
  t.after(banks.close);
  const { owner } = await startFamily(t, banks.settings);
  await owner.save('account', account('shared', { name: 'Joint', openingBalance: '1000' }));
  await owner.save('account', account('shared', { name: 'Euros', currency: 'EUR' }));
  await owner.save('account', account('shared', { name: 'Dinars', currency: 'BHD' }));
  const page = await phoneOf(t, owner, '/entries/new');

  await choose(page, 'Transfer');
  await fill(page, { Amount: '100' });
  await choose(page, 'Dinars', 'To');
  await sees(page, 'No reference rate');
  await tap(page, 'Save');
  await sees(page, 'Enter the rate');
  await choose(page, 'Euros', 'To');
  await hasValue(page, 'Amount received', '80.00');
  await sees(page, 'ECB rate');
  await screenshot(page, 'entry-transfer');
  await fill(page, { 'Amount received': '79' });
  await hasValue(page, 'Rate, EUR per USD', '0.79');
  await fill(page, { Amount: '' });
  await fill(page, { 'Rate, EUR per USD': '0,5' });
  await hasValue(page, 'Amount', '158.00');
  await tap(page, 'Save');
  await sees(page, 'Up to date', 'USD 842.00', 'EUR 179.00');
  const [{ rate, rateSource }] = await entriesOf(owner);
  assert.deepEqual([rate, rateSource], ['0.5', 'manual']);

  await tap(page, 'Accounts');
  await tap(page, 'Convert the total to USD');
  await sees(page, 'USD 1,065.75', /1\.25 · ECB/, 'No reference rate, so not included');
  await screenshot(page, 'converted');
});

test('categories are added, nested and archived', async (t) => {
  const { owner } = await startFamily(t);
  await owner.save('account', account('shared'));
  const page = await phoneOf(t, owner, '/categories');
  await tap(page, 'Add category');
  await fill(page, { Name: 'Ballet' });
  await choose(page, '🎓');
  await choose(page, 'Children');
  await screenshot(page, 'category-form');
  await tap(page, 'Save');
  await sees(page, 'Children › Ballet');

  await tap(page, 'Fuel');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await tap(page, 'Save');
  await sees(page, 'Archived (1)');
  await goBack(page);
  await tap(page, 'Add entry');
  await sees(page, 'Groceries');
  await seesNo(page, /^Fuel$/);
});

test('an offline edit that lost is reported, and applied again in one tap', async (t) => {
  const { owner, admin } = await startFamily(t);
  const joint = await owner.save('account', account('shared'));
  const lunch = await owner.save('entry', expense(joint, { amount: '30', shop: 'Diner' }));
  const page = await phoneOf(t, owner, `/entries/${lunch.id}`);
  await sees(page, '−$30.00');

  await page.context().setOffline(true);
  await tap(page, 'Edit');
  await fill(page, { Amount: '35' });
  await tap(page, 'Save');
  await sees(page, '−$35.00');
  await admin.save('entry', { ...lunch, notes: 'With Robin' });
  await page.context().setOffline(false);

  await tap(page, 'See why');
  await sees(page, 'Dana changed this later');
  await screenshot(page, 'not-saved');
  await tap(page, 'Apply mine again');
  await sees(page, 'Nothing is waiting');
  assert.equal((await entriesOf(admin))[0].amount, '35.00');
});
