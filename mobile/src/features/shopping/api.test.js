import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purchaseOf } from '@household-budget/entities';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { newId } from '../../shared/store/changes.js';
import { openPhone } from '../../shared/testing/phone.js';
import { changeItem, finishChanges, listItems } from './api.js';

test('two people tick at once, and finishing takes only what was ticked off the list, once', async (t) => {
  const { owner, member } = await createFamily(await startTestServer(t));
  const cash = await owner.save('account', make.account('shared'));
  const list = await owner.save('shoppingList', make.shoppingList('shared'));
  const add = (name, price) => owner.save('listItem', make.listItem(list, { name, price }));
  const [bread, milk, salt] = [
    await add('Bread', '3'),
    await add('Milk', '7'),
    await add('Salt'),
    await add('Tea', '5'),
  ];
  const [alex, sam] = [(await openPhone(owner)).store, (await openPhone(member)).store];

  await changeItem(alex, bread.id, { checked: true });
  await changeItem(sam, milk.id, { checked: true });
  await changeItem(sam, salt.id, { checked: true });
  for (const store of [alex, sam, alex]) await store.sync();

  const bought = (await listItems(alex, list.id)).filter(({ checked }) => checked);
  const expense = () => make.expense(cash, { id: newId(), ...purchaseOf(bought, 'USD') });
  await alex.save((await finishChanges(alex, expense(), bought)).changes, { label: 'Market' });
  for (const store of [alex, sam]) await store.sync();

  const [entry] = (await member.pull('entry')).values();
  assert.equal(entry.amount, '10.00');
  assert.deepEqual(
    entry.lineItems.map(({ name, price }) => `${name} ${price}`),
    ['Bread 3.00', 'Milk 7.00', 'Salt 0.00'],
  );
  assert.deepEqual(
    (await listItems(sam, list.id)).map(({ name }) => name),
    ['Tea'],
  );
  await assert.rejects(finishChanges(sam, expense(), bought), /have left the list/);
});

test('items without prices leave the amount to be typed', () => {
  assert.equal(purchaseOf([{ name: 'Salt', price: null }], 'JPY').amount, null);
});
