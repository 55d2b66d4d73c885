import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp } from '../../../../server/testing/backUp.js';
import { temporaryFolder } from '../../../../server/testing/command.js';
import { assertHas, bodyOf, make } from '../../../../server/testing/index.js';
import { newId, put, remove, saveWithVisibility } from '../store/changes.js';
import { openCouple, problemsOn } from '../testing/household.js';
import { assertLikeFreshPhone } from '../testing/phone.js';

const openOnDisk = (t) => openCouple(t, { dataDir: temporaryFolder() });

async function saveWithPhoto({ store }, fields, text) {
  const entry = { id: newId(), ...fields };
  const photo = { entryId: entry.id, ...(text && { bytes: make.photo(text), mimeType: 'image/jpeg' }) };
  await store.save([put('entry', entry)], { label: 'Receipt', photo });
  await store.sync();
  return store.get(entry.id);
}

async function deleteOn({ store }, ...rows) {
  await store.save(
    rows.map(([type, record]) => remove(type, record)),
    { label: 'Delete' },
  );
  await store.sync();
}

const hide = ({ store }, account) =>
  saveWithVisibility(store, 'account', { ...account, visibility: 'private' }, account);

test('after a restore, each phone offers its own records that the backup lacks', async (t) => {
  const { server, alex, sam, cash, alexPhone, samPhone } = await openOnDisk(t);
  const old = await sam.save('entry', make.expense(cash));
  await sam.save('entry', make.expense(cash));
  const restore = await backUp(t, server);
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
  const { server, alex, sam, cash, samPhone } = await openOnDisk(t);
  const joint = await alex.save('account', make.account('shared'));
  const gift = await sam.save('entry', make.expense(joint));
  const list = await sam.save('shoppingList', make.shoppingList('shared'));
  const restore = await backUp(t, server);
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

test('deletions and photos are sent back too, even after a second restore', async (t) => {
  const { server, sam, cash, secret, samPhone } = await openOnDisk(t);
  const [mistake, undone] = [
    await samPhone.save('entry', make.expense(cash)),
    await samPhone.save('entry', make.income(cash)),
  ];
  const loan = await samPhone.save('loan', make.loan(secret));
  const lending = await samPhone.save('entry', make.lending(secret, loan));
  const [replaced, removed] = [
    await saveWithPhoto(samPhone, make.expense(cash), 'old'),
    await saveWithPhoto(samPhone, make.expense(cash), 'old'),
  ];
  const restore = await backUp(t, server);
  await deleteOn(samPhone, ['entry', mistake], ['entry', undone], ['entry', lending], ['loan', loan]);
  await samPhone.save('entry', undone);
  await saveWithPhoto(samPhone, replaced, 'new');
  await saveWithPhoto(samPhone, removed, null);
  const added = await saveWithPhoto(samPhone, make.expense(secret), 'ring');
  await deleteOn(samPhone, ['entry', await saveWithPhoto(samPhone, make.expense(cash), 'brief')]);
  const before = await sam.pull();

  for (let restores = 0; restores < 2; restores++) {
    await restore();
    await samPhone.store.sync();
    await samPhone.restart();
    assert.equal(samPhone.store.lacking.get(), 7);
    await samPhone.store.sendBack();
    assert.deepEqual(await sam.pull(), before);
    assert.deepEqual(bodyOf(await sam.request('GET', added.attachmentPath)), make.photo('ring'));
    assert.deepEqual([samPhone.store.lacking.get(), problemsOn(samPhone)], [0, []]);
  }
  await assertLikeFreshPhone(samPhone, sam);

  await restore();
  await samPhone.store.sync();
  await samPhone.store.dismissLacking();
  await samPhone.store.sync();
  assert.deepEqual(
    [samPhone.store.lacking.get(), await samPhone.store.select('SELECT key FROM photos')],
    [0, []],
  );
});

test('what an out-of-date phone sends back is deleted or edited again, and shows nothing hidden since', async (t) => {
  const { server, alex, sam, cash, secret, alexPhone, samPhone } = await openOnDisk(t);
  const restore = await backUp(t, server);
  const gift = await sam.save('entry', make.expense(cash));
  const seen = await alex.save('entry', { ...gift, notes: 'What is this?' });
  const [doubled, mistyped] = [
    await alex.save('entry', make.expense(cash)),
    await alex.save('entry', make.expense(cash)),
  ];
  await alexPhone.store.sync();
  await sam.save('entry', { ...seen, accountId: secret.id });
  await sam.save('entry', { ...mistyped, amount: '12' });
  await samPhone.store.sync();
  await deleteOn(samPhone, ['entry', doubled]);

  await restore();
  await samPhone.store.sync();
  assert.equal(samPhone.store.lacking.get(), 1);
  await alexPhone.store.sync();
  await alexPhone.store.sendBack();
  assert.equal(await alex.view(gift), undefined);
  await samPhone.store.sync();
  assert.equal(samPhone.store.lacking.get(), 3);
  await samPhone.store.sendBack();
  assert.deepEqual([...(await alex.pull('entry')).keys()], [mistyped.id]);
  assertHas(await alex.view(cash), { balance: '88.00' });
  assertHas(await sam.view(gift), { accountId: secret.id });
});

test("a record waits for another member's, but hiding it does not", async (t) => {
  const { server, alex, sam, cash, secret, alexPhone, samPhone } = await openOnDisk(t);
  const gift = await sam.save('entry', make.expense(cash));
  const restore = await backUp(t, server);
  const joint = await alex.save('account', make.account('shared'));
  const splits = [{ categoryId: (await alex.save('category', { name: 'Rings' })).id, amount: '10' }];
  const purchase = await sam.save('entry', make.expense(joint));
  await sam.save('entry', make.expense(cash, { isRefund: true, refundOf: purchase.id }));
  await sam.save('entry', { ...gift, accountId: secret.id, splits });
  for (const { store } of [alexPhone, samPhone]) await store.sync();
  const before = await sam.pull();

  await restore();
  await samPhone.store.sync();
  assert.equal(await alex.view(gift), undefined);
  await samPhone.store.sendBack();
  assert.deepEqual(problemsOn(samPhone), Array(3).fill('awaiting'));
  await alexPhone.store.sync();
  await alexPhone.store.sendBack();
  await samPhone.store.sync();
  assert.deepEqual([await sam.pull(), problemsOn(samPhone)], [before, []]);

  await restore();
  await samPhone.store.sync();
  await samPhone.store.sendBack();
  await samPhone.store.retry(samPhone.store.outbox.get().find(({ changes }) => changes[0].record.isRefund));
  assertHas(await samPhone.store.get(cash.id), { balance: '110.00' });
});

test('what was shared since the backup stays hidden, and its owner is told', async (t) => {
  const { server, alex, sam, cash, secret, samPhone } = await openOnDisk(t);
  const entry = await sam.save('entry', make.expense(secret));
  const list = await sam.save('shoppingList', make.shoppingList('private'));
  const restore = await backUp(t, server);
  await sam.save('entry', { ...entry, accountId: cash.id }, { accountIdWas: secret.id });
  await sam.save('shoppingList', { ...list, visibility: 'shared' }, { visibilityWas: 'private' });
  await samPhone.store.sync();

  await restore();
  await samPhone.store.sync();
  await samPhone.store.sendBack();
  assert.deepEqual([await alex.view(entry), await alex.view(list)], [undefined, undefined]);
  assert.deepEqual(
    samPhone.store.outbox.get().map(({ problem }) => /share it again/.test(problem.message)),
    [true, true],
  );
});

test("an account is hidden again even if that took deleting another member's entry", async (t) => {
  const { server, alex, cash, samPhone } = await openOnDisk(t);
  const others = await alex.save('entry', make.expense(cash));
  const restore = await backUp(t, server);
  await samPhone.store.sync();
  await deleteOn(samPhone, ['entry', others]);
  await hide(samPhone, cash);

  await restore();
  await samPhone.store.sync();
  assert.deepEqual([await alex.view(cash), problemsOn(samPhone)], [undefined, []]);
});

test('when an account cannot be hidden again, its owner is told and nothing more is sent to it', async (t) => {
  const { server, alex, sam, cash, samPhone } = await openOnDisk(t);
  const others = await alex.save('entry', make.expense(cash));
  const own = await sam.save('entry', make.expense(cash));
  const pocket = await sam.save('pocket', make.pocket(cash));
  const restore = await backUp(t, server);
  const before = await alex.pull();
  await alex.delete('entry', others);
  await hide(samPhone, cash);
  await sam.save('entry', make.expense(cash));
  await sam.save('pocketMove', make.pocketMove(pocket));
  await saveWithPhoto(samPhone, own, 'ring');
  await samPhone.save('pocketMove', make.pocketMove(pocket));

  await restore();
  await samPhone.store.sync();
  await samPhone.store.sendBack();
  assert.deepEqual(await alex.pull(), before);
  assert.deepEqual(problemsOn(samPhone), Array(6).fill('refused'));
});
