import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney, freeToSpend } from '@household-budget/entities';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { newId, put, remove } from '../../shared/store/changes.js';
import { loadDirectory } from '../../shared/store/directory.js';
import { openPhone } from '../../shared/testing/phone.js';
import { checkMove, listPockets, saveMove, withdrawalChanges, withdrawalFor } from './api.js';
import { accountsForPockets } from './choices.js';

const format = (minor, currency) => formatMoney(minor, currency, { locale: 'en-US' });

async function setUp(t, visibility = 'shared') {
  const family = await createFamily(await startTestServer(t));
  const phone = await openPhone(family.member);
  const { store } = phone;
  const bank = await phone.save('account', make.account(visibility, { name: 'Bank' }));
  const pocket = await phone.save('pocket', make.pocket(bank));
  const move = (amount, id = newId()) => saveMove(store, make.pocketMove(pocket, { id, amount }), format);
  const state = async () => [
    (await store.get(pocket.id)).allocated,
    freeToSpend(await store.get(bank.id), await listPockets(store)),
  ];
  return { ...family, phone, store, bank, pocket, move, state };
}

test('a pocket takes no more than is free and gives no more than it holds, but spending is never refused', async (t) => {
  const { phone, store, bank, pocket, move, state } = await setUp(t);
  const id = newId();
  await move('60', id);
  await assert.rejects(move('40.01'), /Only \$40\.00 is free to spend in Bank/);
  await move('100', id);
  await assert.rejects(move('-100.01'), /Holiday holds only \$100\.00/);

  await phone.save('entry', make.expense(bank, { amount: '30' }));
  await move('-10');
  assert.deepEqual(await state(), ['90.00', -2000n]);
  await assert.rejects(move('1'), /Nothing is free/);
  await assert.rejects(checkMove(store, pocket.id, { was: '100' }, format), /holds only/);
});

test('money moved to another account leaves the pocket, and follows its transfer', async (t) => {
  const { phone, store, bank, pocket, move, state } = await setUp(t);
  const savings = await phone.save('account', make.account('shared'));
  await move('60');
  const transfer = make.transfer(bank, savings, { id: newId(), amount: '25' });
  const withdrawal = await withdrawalFor(store, transfer, { id: newId(), pocketId: pocket.id }, format);
  await store.save([put('entry', transfer), withdrawal], { label: 'Move' });
  assert.deepEqual(await state(), ['35.00', 4000n]);

  const edit = async (entry) =>
    store.save([put('entry', entry), ...(await withdrawalChanges(store, entry, format))], { label: 'Edit' });
  await edit({ ...transfer, amount: '60' });
  await store.sync();
  assert.deepEqual(await state(), ['0.00', 4000n]);
  await assert.rejects(edit({ ...transfer, amount: '61' }), /holds only/);
  await assert.rejects(edit({ ...transfer, kind: 'expense' }), /moves as a transfer from Bank/);

  await store.save([remove('entry', transfer)], { label: 'Delete' });
  assert.deepEqual(await state(), ['60.00', 4000n]);
});

for (const visibility of ['private', 'balance']) {
  test(`the pockets of a ${visibility} account reach neither the owner’s list nor their form`, async (t) => {
    const { owner, store, pocket, bank, move } = await setUp(t, visibility);
    await move('60');
    await store.sync();
    const other = await openPhone(owner);
    assert.deepEqual(await listPockets(other.store), []);
    assert.deepEqual(accountsForPockets(await loadDirectory(other.store)), []);
    const sent = JSON.stringify((await owner.changesSince()).changes);
    assert.ok(!sent.includes(pocket.id) && !sent.includes('Holiday'));
    assert.equal(sent.includes(bank.id), visibility === 'balance');
  });
}
