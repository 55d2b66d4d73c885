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

test('two offline phones that finish one list make one expense, unless their purchases differ', async (t) => {
  const { owner, member } = await createFamily(await startTestServer(t));
  const cash = await owner.save('account', make.account('shared'));
  const list = await owner.save('shoppingList', make.shoppingList('shared'));
  const stores = [(await openPhone(owner)).store, (await openPhone(member)).store];
  const syncAll = async () => {
    for (const store of stores) await store.sync();
  };

  async function finishOnBoth(...amounts) {
    const item = await owner.save('listItem', make.listItem(list));
    await syncAll();
    for (const [index, store] of stores.entries()) {
      const expense = make.expense(cash, { amount: amounts[index] });
      const { changes, mayLose } = await finishChanges(store, expense, [item]);
      await store.save(changes, { label: 'Market', mayLose });
    }
    await syncAll();
    assert.deepEqual(stores[1].outbox.get(), []);
    return (await owner.view(cash)).balance;
  }
  assert.equal(await finishOnBoth('10', '10.00'), '90.00');
  assert.equal(await finishOnBoth('10', '12'), '68.00');
});

test('items without prices leave the amount to be typed', () => {
  assert.equal(purchaseOf([{ name: 'Salt', price: null }], 'JPY').amount, null);
});
