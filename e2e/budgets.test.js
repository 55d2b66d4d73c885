import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, localDayOf, monthOf } from '#entities';
import { make } from '../server/testing/index.js';
import { button, choose, fill, goBack, sees, seesNo, tap, tapInSheet, text } from './testing/actions.js';
import { assertAccessible, screenshot } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const today = localDayOf(new Date());
const thisMonth = monthOf(today).from;
const lastMonth = addMonths(thisMonth, -1);

async function startHousehold(t) {
  const family = await startFamily(t);
  const joint = await family.owner.save('account', make.account('shared', { name: 'Joint' }));
  const categories = [...(await family.owner.pull('category')).values()];
  const idOf = (name) => categories.find((category) => category.name === name).id;
  const spend = (person, account, amount, name, date = today) =>
    person.save(
      'entry',
      make.expense(account, {
        amount,
        date,
        splits: [{ id: crypto.randomUUID(), categoryId: idOf(name), amount }],
      }),
    );
  const budgetFor = (name, fields) =>
    family.owner.save(
      'budget',
      make.budget('shared', { name, scope: 'category', scopeId: idOf(name), start: lastMonth, ...fields }),
    );
  return { ...family, joint, spend, budgetFor };
}

test('two members share a budget, and private spending moves it on one phone only', async (t) => {
  const { owner, member, joint, spend } = await startHousehold(t);
  const secret = await member.save('account', make.account('private', { name: 'Mine' }));
  await spend(owner, joint, '90', 'Groceries', lastMonth);

  const alex = await phoneOf(t, owner, '/budgets');
  await sees(alex, 'No budgets yet');
  await tap(alex, 'Add budget');
  await tap(alex, 'Save');
  await sees(alex, 'Choose a category.', 'Enter an amount.');
  await choose(alex, 'Groceries');
  await sees(alex, '$90.00', 'Use the average, $30.00');
  await fill(alex, { Amount: '100' });
  await assertAccessible(alex);
  await tap(alex, 'Save');
  await sees(alex, '$100.00 left');

  const sam = await phoneOf(t, member, '/entries/new');
  await fill(sam, { Amount: '45' });
  await choose(sam, /Mine/);
  await choose(sam, 'Groceries');
  await sees(sam, 'Groceries: $55.00 left after this.');
  await tap(sam, 'Save');
  await spend(owner, joint, '40', 'Groceries');
  await sees(alex, '$60.00 left', '$40.00 of $100.00');
  await assertAccessible(alex);

  await sees(sam, 'Budgets to watch', 'Near the limit');
  await tap(sam, /\$15\.00 left/);
  await sam.reload();
  await sees(sam, 'Includes $45.00 that only you see. Everyone else sees $40.00 spent and $60.00 left.');
  assert.equal(await button(sam, 'Edit').count(), 0);
  await assertAccessible(sam);
  await screenshot(sam, 'budget-private-part');

  const [entry] = [...(await member.pull('entry')).values()].filter(
    ({ accountId }) => accountId === secret.id,
  );
  await sam.goto(`/entries/${entry.id}/edit`);
  await fill(sam, { Amount: '70' });
  await sees(sam, 'Groceries: $10.00 over after this.');
  await sees(alex, '$60.00 left');
});

test('a manager covers overspending, raises a limit and changes the period, and the past stays', async (t) => {
  const { owner, joint, spend, budgetFor } = await startHousehold(t);
  const fuel = await budgetFor('Fuel');
  await budgetFor('Groceries');
  await spend(owner, joint, '320', 'Fuel', lastMonth);
  await spend(owner, joint, '312.50', 'Fuel');

  const page = await phoneOf(t, owner, `/budgets/${fuel.id}`);
  await tap(page, 'Cover overspending');
  await sees(page, 'Groceries: $287.50 left.');
  await tapInSheet(page, 'Save');
  await sees(page, 'From Groceries', '$300.00 limit + $12.50 moved in − $312.50 spent = $0.00 left');

  await tap(page, 'More');
  await tapInSheet(page, 'Change the limit');
  await fill(page, { Limit: '350' });
  await tapInSheet(page, 'Save');
  await sees(page, '= $50.00 left');
  await tap(page, 'Previous period');
  await sees(page, '$300.00 limit − $320.00 spent = $20.00 over');
  await tap(page, /^Spent/);
  await sees(page, 'Spending', '$320.00');
  await goBack(page);

  await tap(page, 'Edit');
  await choose(page, 'Week');
  await sees(page, 'This budget keeps its past');
  await tap(page, 'Save');
  await sees(page, '$350.00 limit');
  await page.waitForURL((url) => !url.pathname.includes(fuel.id));
  await page.goto('/budgets');
  await choose(page, 'Member');
  await sees(page, 'No budgets of this kind');
  await seesNo(page, 'Groceries');
});

test('a viewer reads budgets and is offered nothing to change', async (t) => {
  const { owner, viewer, joint, budgetFor } = await startHousehold(t);
  const { scopeId } = await budgetFor('Fuel');
  await owner.save('plannedPayment', make.plannedPayment(joint, { categoryId: scopeId, dueDate: today }));
  await budgetFor('Gifts', { archived: true });
  const page = await phoneOf(t, viewer, '/budgets');
  await sees(page, '$300.00 left', '$30.00 still to come');
  assert.equal(await button(page, 'Add budget').count(), 0);
  assert.equal(await text(page, 'Gifts').count(), 0);
  await tap(page, 'Ended and archived');
  await tap(page, /Gifts/);
  await sees(page, 'Available');
  assert.equal(await button(page, /Edit|Move money/).count(), 0);
});
