import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp } from '../../../../server/testing/backUp.js';
import { assertHas, make } from '../../../../server/testing/index.js';
import { saveWithVisibility } from '../store/changes.js';
import { openCouple, problemsOn } from '../testing/household.js';
import { assertLikeFreshPhone } from '../testing/phone.js';

test('after a restore, each phone offers its own records that the backup lacks', async (t) => {
  const { server, alex, sam, cash, alexPhone, samPhone } = await openCouple(t);
  const old = await sam.save('entry', make.expense(cash));
  await sam.save('entry', make.expense(cash));
  const restore = await backUp(server);
  await sam.save('entry', { ...old, amount: '11' });
  const wallet = await sam.save('account', make.account('private'));
  const purchase = await sam.save('entry', make.expense(wallet));
  await sam.save('entry', make.expense(wallet, { isRefund: true, refundOf: purchase.id }));
  await alex.save('entry', make.expense(cash));
  const phones = [alexPhone, samPhone];
  for (const { store } of phones) await store.sync();
  const before = await sam.pull();

  await restore();
  for (const { store } of phones) await store.sync();
  await samPhone.restart();
  assert.deepEqual(
    phones.map(({ store }) => store.lacking.get()),
    [1, 4],
  );
  assert.equal(await sam.view(wallet), undefined);

  for (const { store } of phones) await store.sendBack();
  assert.deepEqual(await sam.pull(), before);
  assert.deepEqual([samPhone.store.lacking.get(), problemsOn(samPhone)], [0, []]);
  await assertLikeFreshPhone(samPhone, sam);
});

test('what was hidden since the backup is hidden again unasked, before any Save is sent', async (t) => {
  const { server, alex, sam, cash, samPhone } = await openCouple(t);
  const joint = await alex.save('account', make.account('shared'));
  const gift = await sam.save('entry', make.expense(joint));
  const list = await sam.save('shoppingList', make.shoppingList('shared'));
  const restore = await backUp(server);
  const wallet = await sam.save('account', make.account('private'));
  await sam.save('entry', { ...gift, accountId: wallet.id });
  for (const [type, record] of [
    ['account', cash],
    ['shoppingList', list],
  ]) {
    await saveWithVisibility(samPhone.store, type, { ...record, visibility: 'private' }, record);
  }
  const queued = await samPhone.save('entry', make.expense(cash));

  await restore();
  const { cursor } = await alex.changesSince();
  assertHas(await samPhone.store.sync(), { phase: 'synced' });
  const { changes } = await alex.changesSince(cursor);
  const removedIds = changes.filter(({ removed }) => removed).map(({ id }) => id);
  assert.deepEqual(removedIds.sort(), [cash.id, gift.id, list.id].sort());
  assert.ok(!changes.some(({ id }) => id === queued.id));
  assertHas(await sam.view(queued), { accountId: cash.id });
});

test('when an account cannot be hidden again, its owner is told and nothing more is sent to it', async (t) => {
  const { server, alex, sam, cash, samPhone } = await openCouple(t);
  const others = await alex.save('entry', make.expense(cash));
  const restore = await backUp(server);
  await alex.delete('entry', others);
  await saveWithVisibility(samPhone.store, 'account', { ...cash, visibility: 'private' }, cash);
  await sam.save('entry', make.expense(cash));
  await samPhone.store.sync();
  await samPhone.save('entry', make.expense(cash));

  await restore();
  await samPhone.store.sync();
  await samPhone.store.sendBack();
  assert.deepEqual([...(await alex.pull('entry')).keys()], [others.id]);
  assert.deepEqual(problemsOn(samPhone), Array(4).fill('refused'));
});
