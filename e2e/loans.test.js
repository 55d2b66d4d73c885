import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, localDayOf } from '#entities';
import { make } from '../server/testing/index.js';
import { button, choose, field, fill, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

async function setUp(t) {
  const family = await startFamily(t);
  const open = (visibility, fields) => family.owner.save('account', make.account(visibility, fields));
  const cash = await open('shared', { name: 'Cash', openingBalance: '500' });
  async function lend(account, amount, date, terms) {
    const loan = await family.owner.save('loan', make.loan(account, terms));
    const borrowed = loan.direction === 'borrowed' && { kind: 'loanIn', direction: 'in' };
    await family.owner.save('entry', make.lending(account, loan, { amount, date, ...borrowed }));
    return loan;
  }
  return { ...family, open, cash, lend };
}

test('a loan goes from a sentence to repaid in euros, overpaid, deleted and back', async (t) => {
  const { owner, open } = await setUp(t);
  await open('shared', { name: 'Travel', currency: 'EUR' });
  const page = await phoneOf(t, owner);

  await page.getByPlaceholder(/fuel from cash/).fill('lent Robin 100');
  await page.keyboard.press('Enter');
  assert.equal(await field(page, 'Person').inputValue(), 'Robin');
  assert.doesNotMatch(page.url(), /robin/i);
  await tap(page, 'Instalments, notes, photo');
  await choose(page, 'Weekly');
  await fill(page, { 'Each instalment': '40' });
  await sees(page, '3 instalments, ending with $20.00');
  await assertAccessible(page);
  await tap(page, 'Save');
  await sees(page, 'USD 400.00', 'Due soon', 'Lent to Robin');

  await tap(page, /Loan to Robin/);
  await page.reload();
  await tap(page, 'Record repayment');
  assert.equal(await field(page, 'Amount').inputValue(), '40.00');
  await choose(page, 'Travel');
  await tap(page, 'Save');
  await sees(page, 'Enter the rate');
  await fill(page, { 'Rate, USD per EUR': '1,25' });
  await tap(page, 'Save');
  await sees(page, '$40.00 of $100.00 repaid', '€32.00');
  await assertAccessible(page);

  await tap(page, 'Record repayment');
  await fill(page, { Amount: '70' });
  await tap(page, 'Save');
  await sees(page, '$10.00 more than is owed');
  await tapInSheet(page, 'Save anyway');
  await sees(page, 'Settled, and overpaid by');

  await tap(page, /^Lent /);
  await tap(page, 'Edit');
  await fill(page, { Amount: '150' });
  await tap(page, 'Save');
  await sees(page, 'left of $150.00');
  await tap(page, 'More');
  await tapInSheet(page, /Delete/);
  await sees(page, 'This deletes 3 entries');
  await tapInSheet(page, 'Delete');
  await sees(page, 'No loans yet');
  await tap(page, 'Undo');
  await sees(page, 'Robin', '$40.00');
});

test('acts over shared and only-me loans say what they show, and a viewer gets only the shared one', async (t) => {
  const { owner, viewer, open, cash, lend } = await setUp(t);
  const own = await open('private', { name: 'Stash' });
  const daysAgo = (count) => addDays(localDayOf(new Date()), -count);
  await lend(own, '30', daysAgo(30), { counterparty: 'robin', notes: 'Surprise' });
  await lend(cash, '100', daysAgo(20), { dueDate: daysAgo(2) });
  await lend(own, '25', daysAgo(10), { direction: 'borrowed' });

  const page = await phoneOf(t, owner, '/loans');
  await sees(page, '$100.00 overdue since', '$105.00');
  await assertAccessible(page);
  await tap(page, /3 loans/);
  await tap(page, 'Record repayment');
  await tapInSheet(page, /payment from/);
  await fill(page, { Amount: '50' });
  await choose(page, 'Cash');
  await sees(page, 'settles it', '$80.00 left', 'could guess that you have a loan of your own');
  await tap(page, 'Save');
  await tap(page, 'More');
  await tapInSheet(page, /Offset/);
  await sees(page, '$55.00 left', 'with no reason given');
  await tap(page, 'Save');
  await sees(page, '+$55.00');
  await assertAccessible(page);

  const kim = await phoneOf(t, viewer, '/loans');
  await sees(kim, '+$55.00');
  assert.equal(await button(kim, 'I lent').count(), 0);
  await tap(kim, /Robin/);
  await sees(kim, 'Repaid without money', '1 loan');
  await seesNo(kim, /Surprise|Offset|Stash/);
  assert.equal(await button(kim, 'Record repayment').count(), 0);
});

test('an expense becomes a bill paid for others, and its loan gives a statement', async (t) => {
  const { owner } = await setUp(t);
  const page = await phoneOf(t, owner, '/entries/new', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await fill(page, { Amount: '10', Shop: 'Noodle House' });
  await tap(page, 'I paid for others');
  await tap(page, 'Add a person');
  await fill(page, { 'Person 1': 'Robin', 'Person 2': 'Jo' });
  await sees(page, '$3.34 is spending, and $6.66 is lent');
  await assertAccessible(page);
  await tap(page, 'Save');
  await sees(page, 'USD 490.00', '$3.34');

  await tap(page, /Lent to Jo/);
  await tap(page, /Loan to Jo/);
  await tap(page, 'Statement');
  await tapInSheet(page, /Short text/);
  await sees(page, 'Statement copied');
  const statement = await page.evaluate('navigator.clipboard.readText()');
  assert.match(statement, /Jo owes \$3\.33\./);
  assert.doesNotMatch(statement, /Robin|Noodle|Cash/);
});
