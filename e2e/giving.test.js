import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { localDayOf } from '#entities';
import { renderDocument } from '../mobile/src/shared/export/renderDocument.js';
import { givingStatement } from '../mobile/src/features/giving/statement.js';
import { readCsv, readPrinted } from '../mobile/src/shared/export/testing/readBack.js';
import { openPhone } from '../mobile/src/shared/testing/phone.js';
import { make } from '../server/testing/index.js';
import { button, choose, fill, goBack, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const TODAY = localDayOf(new Date());

const flip = (page, name) => page.getByRole('switch', { name }).click();

const giftTo = (recipient, on, amount) =>
  make.expense(on, { date: TODAY, amount, isGiving: true, giving: { recipient } });

async function setUp(t) {
  const family = await startFamily(t);
  return { ...family, bank: await family.owner.save('account', make.account('shared', { name: 'Bank' })) };
}

test('a member records a gift offline, gives again, ticks off a receipt and merges a spelling', async (t) => {
  const { owner, member, bank } = await setUp(t);
  await owner.save('entry', giftTo('Foodbank', bank, '5'));
  await owner.save('entry', giftTo('Food bank', bank, '10'));
  const sam = await phoneOf(t, member);
  await tap(sam, 'Giving');
  await sees(sam, 'USD 15.00');
  await sam.context().setOffline(true);
  await tap(sam, 'Record a gift');
  await fill(sam, { Amount: '40' });
  await tap(sam, 'Foodbank');
  await flip(sam, /Deductible/);
  await assertAccessible(sam);
  await tap(sam, 'Save');
  await sees(sam, 'USD 55.00', '1 receipt missing');
  await assertAccessible(sam);

  await tap(sam, /Missing receipts/);
  await tap(sam, 'Got it: the receipt from Foodbank');
  await sees(sam, 'No receipts are missing');
  await goBack(sam);
  await tap(sam, /Foodbank/);
  await tap(sam, 'Give again');
  await tap(sam, 'Save');
  await sees(sam, 'USD 85.00');
  await tap(sam, 'Rename or merge');
  await fill(sam, { 'New name': 'food BANK' });
  await tapInSheet(sam, 'Merge');
  await sees(sam, 'Renamed 2 gifts. Left alone: 1 gift', 'USD 90.00');
  assert.doesNotMatch(sam.url(), /food/i);

  await sam.context().setOffline(false);
  await sam.goto('/giving');
  await sees(sam, 'USD 95.00');
});

test('a pledge refuses a bad percentage, follows a marked expense, and is renewed in one step', async (t) => {
  const { owner, bank } = await setUp(t);
  await owner.save('entry', make.income(bank, { date: TODAY, amount: '1000' }));
  const spent = await owner.save('entry', make.expense(bank, { date: TODAY, amount: '25', notes: 'Raffle' }));
  const alex = await phoneOf(t, owner, `/entries/${spent.id}`);
  await tap(alex, 'Edit');
  await flip(alex, /This is giving/);
  await fill(alex, { Recipient: 'School fund' });
  await tap(alex, 'Save');
  await sees(alex, 'Give again');

  await alex.goto('/giving/pledges');
  await tap(alex, 'Add pledge');
  await choose(alex, 'A share of income');
  await fill(alex, { Name: 'Our share', Percentage: '101' });
  await tap(alex, 'Save');
  await sees(alex, 'Enter a percentage above 0 and up to 100.');
  await assertAccessible(alex);
  await fill(alex, { Percentage: '7,5' });
  await tap(alex, 'Save');
  await sees(alex, '$50.00 to go');
  await tap(alex, /Our share/);
  await sees(alex, 'School fund');
  await assertAccessible(alex);
  await tap(alex, 'Renew for next year');
  await sees(alex, 'Renewed for');
  await seesNo(alex, 'Renew for next year');
});

test('a viewer exports the statement without anyone’s private gifts, and it prints whole', async (t) => {
  const { owner, viewer, bank } = await setUp(t);
  const names = ['<b>', '=1+1', 'Ψωμί 🎂'];
  await owner.save(
    'entry',
    giftTo('Secret cause', await owner.save('account', make.account('private')), '7'),
  );
  await owner.push(
    Array.from({ length: 90 }, (_, index) => owner.change('entry', giftTo(names[index % 3], bank, '2.25'))),
  );
  const kim = await phoneOf(t, viewer, '/giving');
  await sees(kim, 'USD 202.50', ...names);
  assert.equal(await button(kim, 'Record a gift').count(), 0);
  await tap(kim, 'Export');
  const [file] = await Promise.all([kim.waitForEvent('download'), tapInSheet(kim, /CSV/)]);
  assert.match(file.suggestedFilename(), /shared accounts/);
  assert.deepEqual(
    readCsv(await readFile(await file.path())).map((row) => row['Money given']),
    Array(90).fill('2.25'),
  );

  const { store } = await openPhone(owner);
  const statement = await givingStatement(store, { range: { from: TODAY, to: TODAY }, today: TODAY });
  const { html } = await renderDocument(statement, 'pdf', { locale: 'en-US' });
  const pages = await readPrinted(await kim.context().newPage(), html);
  assert.ok(pages.length > 1 && pages.every((page) => page.includes('Given by')));
  const printed = pages.join('');
  assert.equal(printed.match(/\b2\.25/g).length, 90);
  for (const words of [...names.join(' ').split(' '), '202.50']) assert.ok(printed.includes(words), words);
  assert.doesNotMatch(printed, /Secret/);
});
