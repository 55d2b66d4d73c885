// Slips of the finger, and two people at one record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localDayOf } from '#entities';
import { make } from '../server/testing/index.js';
import { button, choose, field, fill, goBack, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { phoneOf, startFamily } from './testing/family.js';

const date = localDayOf(new Date());

async function setUp(t) {
  const family = await startFamily(t);
  const bank = await family.owner.save('account', make.account('shared', { name: 'Bank' }));
  async function lend(amount, direction = 'lent') {
    const loan = await family.owner.save('loan', make.loan(bank, { direction }));
    const borrowed = direction === 'borrowed' && { kind: 'loanIn', direction: 'in' };
    await family.owner.save('entry', make.lending(bank, loan, { amount, date, ...borrowed }));
    return loan;
  }
  return { ...family, bank, lend };
}

test('the second half of a double tap does not save the form that the first half opened', async (t) => {
  const { owner, lend } = await setUp(t);
  const loan = await lend('100');
  const page = await phoneOf(t, owner, `/loans/${loan.id}`);
  const { x, y, width, height } = await button(page, 'Record repayment').boundingBox();
  const spot = { x: x + width - 20, y: y + height / 2, button: 'left', clickCount: 1 };
  const input = await page.context().newCDPSession(page);
  async function tapAt(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await input.send('Input.dispatchMouseEvent', { type, timestamp, ...spot });
  }

  // The taps carry their own times, so a slow computer does not pull them apart.
  const now = Date.now() / 1000;
  await tapAt(now);
  await button(page, 'Save').click({ trial: true });
  await tapAt(now + 0.2);
  await fill(page, { Amount: '30' });
  await tapAt(now + 1);
  await sees(page, '$30.00 of $100.00 repaid');
});

test('an open form follows another member’s edit in the fields that were left alone', async (t) => {
  const { owner, admin, bank } = await setUp(t);
  const entry = await owner.save('entry', make.expense(bank, { date, shop: 'Aldi' }));
  const page = await phoneOf(t, owner, `/entries/${entry.id}`);
  await tap(page, 'Edit');
  await fill(page, { Shop: 'Lidl' });

  await admin.save('entry', { ...entry, amount: '25', shop: 'Spar' });
  await page.waitForFunction((input) => input.value === '25.00', await field(page, 'Amount').elementHandle());
  await tap(page, 'Save');
  await sees(page, 'Saved Lidl, $25.00');
});

test('following an edit is no unsaved change, but typing is, also for a reload', async (t) => {
  const { owner, admin, lend } = await setUp(t);
  const loan = await lend('100');
  const page = await phoneOf(t, owner, `/loans/${loan.id}`);
  const edit = () => tap(page, 'More').then(() => tapInSheet(page, /Edit/));
  await edit();
  const person = await field(page, 'Person').elementHandle();
  await admin.save('loan', { ...loan, counterparty: 'Robin Hill' });
  await page.waitForFunction((input) => input.value === 'Robin Hill', person);
  await goBack(page);
  await sees(page, 'Robin Hill still owes');

  await edit();
  await fill(page, { Person: 'dana' });
  await sees(page, 'If this is the Dana in your household');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  assert.equal(await field(page, 'Person').inputValue(), 'dana');
});

test('a refund says when it is too much, and can be deleted with its purchase', async (t) => {
  const { owner, bank } = await setUp(t);
  const purchase = await owner.save('entry', make.expense(bank, { date, shop: 'Shoes', amount: '40' }));
  const refund = { date, shop: 'Shoes', amount: '30', isRefund: true, refundOf: purchase.id };
  await owner.save('entry', make.expense(bank, refund));
  const page = await phoneOf(t, owner, `/entries/${purchase.id}`);
  await sees(page, '+$30.00');
  await tap(page, 'More');
  await tapInSheet(page, /Record a refund/);
  await fill(page, { Amount: '25' });
  await sees(page, '$15.00 more comes back than the purchase cost');
  await goBack(page);
  await tapInSheet(page, 'Discard');

  await tap(page, 'More');
  await tapInSheet(page, /Delete with its 1 refund/);
  await sees(page, 'USD 100.00');
  await tap(page, 'Undo');
  await sees(page, 'USD 90.00');
});

test('both sides of an offset are deleted together', async (t) => {
  const { owner, bank, lend } = await setUp(t);
  const [lent, borrowed] = [await lend('100'), await lend('40', 'borrowed')];
  const offset = { date, amount: '40', noCash: true };
  await owner.save('entry', make.repayment(bank, lent, offset));
  await owner.save('entry', make.repayment(bank, borrowed, { ...offset, direction: 'out' }));
  const page = await phoneOf(t, owner, `/loans/${lent.id}`);
  await tap(page, /^Repaid without money/);
  await sees(page, 'left of $100.00');
  await tap(page, 'More');
  await tapInSheet(page, /Delete the whole offset/);
  await sees(page, '$0.00 of $100.00 repaid');
  await page.goto(`/loans/${borrowed.id}`);
  await sees(page, '$0.00 of $40.00 repaid');
});

test('trying the goods switch leaves no giving behind when the category changes', async (t) => {
  const { owner } = await setUp(t);
  const page = await phoneOf(t, owner);
  await tap(page, 'Add entry');
  await fill(page, { Amount: '12' });
  async function chooseCategory(name) {
    await tap(page, 'All…');
    await fill(page, { Search: name });
    await choose(page.getByRole('dialog'), new RegExp(name));
  }
  await chooseCategory('Giving');
  const goods = page.getByRole('switch', { name: /Goods or payroll/ });
  await goods.check();
  await goods.uncheck();
  await chooseCategory('Groceries');
  await tap(page, 'Save');
  await sees(page, 'USD 88.00', 'Up to date');
  const [entry] = (await owner.pull('entry')).values();
  assert.deepEqual([entry.isGiving, entry.noCash], [false, false]);
});

test('renaming a recipient that everyone knows does not suggest a private one', async (t) => {
  const { owner, bank } = await setUp(t);
  const own = await owner.save('account', make.account('private'));
  for (const [recipient, on] of Object.entries({ Foodbank: bank, School: bank, Clinic: own }))
    await owner.save('entry', make.expense(on, { date, isGiving: true, giving: { recipient } }));
  const page = await phoneOf(t, owner, '/giving');
  await tap(page, /Foodbank/);
  await tap(page, 'Rename or merge');
  await sees(page.getByRole('dialog'), 'School');
  await seesNo(page.getByRole('dialog'), 'Clinic');
});
