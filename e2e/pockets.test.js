import assert from 'node:assert/strict';
import { test } from 'node:test';
import { make } from '../server/testing/index.js';
import {
  button,
  choose,
  field,
  fill,
  goBack,
  press,
  sees,
  seesNo,
  tap,
  tapInSheet,
} from './testing/actions.js';
import { assertAccessible, screenshot } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

test('a pocket is filled, refuses more than is free, and sends money to another account', async (t) => {
  const { owner, member, viewer } = await startFamily(t);
  await owner.save('account', make.account('shared', { name: 'Bank', openingBalance: '500' }));
  await owner.save('account', make.account('shared', { name: 'Savings', type: 'savings' }));
  const secret = await member.save('account', make.account('private', { name: 'Secret' }));
  await member.save('pocket', make.pocket(secret, { name: 'Ring' }));

  const page = await phoneOf(t, owner, '/pockets');
  await sees(page, 'No pockets yet');
  await tap(page, 'Add pocket');
  await fill(page, { Name: 'Holiday', Goal: '400' });
  await seesNo(page, 'Secret');
  await tap(page, 'Save');
  await tap(page, 'Add money');
  await fill(page, { Amount: '501' });
  await tapInSheet(page, 'Save');
  await sees(page, 'Only $500.00 is free to spend in Bank.');
  await fill(page, { Amount: '300' });
  await tapInSheet(page, 'Save');
  await sees(page, 'USD 300.00', '$100.00 to go');

  await tap(page, 'More');
  await tapInSheet(page, 'Move to another account');
  await fill(page, { Amount: '50' });
  await choose(page, 'Savings', 'To');
  await tap(page, 'Save');
  await sees(page, 'USD 250.00', 'Moved to another account');
  await screenshot(page, 'pocket');
  await assertAccessible(page);

  await goBack(page);
  await page.reload();
  await sees(page, '$200.00 free to spend');
  await page.goto('/');
  await sees(page, 'USD 600.00', '350.00 free to spend');

  const onlooker = await phoneOf(t, viewer, '/pockets');
  await sees(onlooker, 'Holiday');
  assert.equal(await button(onlooker, 'Add pocket').count(), 0);
});

test('a plan of 10%, 5% and a fixed 100 puts 100, 50 and 100 of an income of 1000 into pockets', async (t) => {
  const { owner } = await startFamily(t);
  const bank = await owner.save('account', make.account('shared', { name: 'Bank' }));
  const rules = { Savings: '10', Giving: '5 %', Groceries: '100' };
  for (const name of Object.keys(rules)) await owner.save('pocket', make.pocket(bank, { name }));

  const page = await phoneOf(t, owner, '/income-plans');
  await tap(page, 'Add plan');
  await fill(page, { Name: 'Payday' });
  for (const [index, [name, value]] of Object.entries(rules).entries()) {
    if (index > 0) await tap(page, 'Add a rule');
    await tap(page, /pays into: Choose/);
    await press(page.getByRole('dialog').getByRole('radio', { name }));
    if (index === 2) await choose(page, 'Fixed amount', 'Rule 3');
    await field(page, index === 2 ? 'Amount' : 'Percent')
      .last()
      .fill(value);
  }
  await screenshot(page, 'income-plan-form');
  await assertAccessible(page);
  await tap(page, 'Save');
  await sees(page, 'Income into Bank', '5%');

  await page.goto('/');
  await tap(page, 'Add entry');
  await choose(page, 'Income');
  await fill(page, { Amount: '110' });
  await tap(page, 'Save');
  await sees(page, 'This sets aside $116.50, which is more than the income.');
  await fill(page, { Amount: '1000' });
  await sees(page, '$50.00');
  await assertAccessible(page);
  await tap(page, 'Save');

  await tap(page, 'Pockets');
  for (const row of [/Savings \$100\.00/, /Giving \$50\.00/, /Groceries \$100\.00/])
    await button(page, row).waitFor();
  await sees(page, '$850.00 free to spend');
});
