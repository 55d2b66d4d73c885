import assert from 'node:assert/strict';
import { test } from 'node:test';
import { make } from '../server/testing/index.js';
import { field, fill, sees, seesNo, tap } from './testing/actions.js';
import { assertAccessible, screenshot } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const item = (page, name) => page.getByRole('checkbox', { name });

test('two people tick items priced 3 and 7, and Finish opens an expense of 10', async (t) => {
  const { owner, member } = await startFamily(t);
  await owner.save('account', make.account('shared', { name: 'Cash' }));
  const alex = await phoneOf(t, owner, '/lists');
  await tap(alex, 'Add list');
  await fill(alex, { Name: 'Market' });
  await tap(alex, 'Save');
  for (const [name, price] of Object.entries({ Bread: '3', Cheese: '7,00', Tea: '5' })) {
    await fill(alex, { Item: name, Price: price });
    await tap(alex, 'Add item');
    await item(alex, name).waitFor();
  }

  const sam = await phoneOf(t, member, '/lists');
  await tap(sam, /Market/);
  await Promise.all([item(alex, 'Bread').click(), item(sam, 'Cheese').click()]);
  await sees(alex, '2 of 3 ticked');
  await screenshot(alex, 'shopping-list');
  await assertAccessible(alex);

  await tap(alex, 'Finish');
  assert.equal(await field(alex, 'Amount').inputValue(), '10.00');
  await sees(sam, '2 of 3 ticked');
  await tap(alex, 'Save');
  await sees(sam, '0 of 1 ticked');
  assert.deepEqual(
    [...(await member.pull('entry')).values()].map(({ amount }) => amount),
    ['10.00'],
  );
});

test('finishing a personal list on a shared account warns, and can leave its items out', async (t) => {
  const { owner, member } = await startFamily(t);
  const cash = await owner.save('account', make.account('shared', { name: 'Cash' }));
  const list = await owner.save('shoppingList', make.shoppingList('private'));
  await owner.save('listItem', make.listItem(list, { name: 'Ring', price: '40', checked: true }));

  const page = await phoneOf(t, owner, `/lists/${list.id}`);
  await tap(page, 'Finish');
  await sees(page, 'everyone will see these items from your personal list');
  await tap(page, 'Leave them out');
  await seesNo(page, 'your personal list');
  await tap(page, 'Save');
  await sees(page, 'Nothing on this list');

  await sees(await phoneOf(t, member, `/accounts/${cash.id}`), 'USD 60.00');
  assert.doesNotMatch(JSON.stringify((await member.changesSince()).changes), /Ring/);
});
