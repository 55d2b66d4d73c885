// What a phone saved offline, when part of what it touches has been hidden meanwhile.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextOccurrenceId } from '@household-budget/entities';
import { assertHas, make } from '../../../../server/testing/index.js';
import { newId, put } from '../../shared/store/changes.js';
import { openCouple, problemsOn } from '../../shared/testing/household.js';
import { assertLikeFreshPhone } from '../../shared/testing/phone.js';
import { cardPaymentOf } from '../cards/api.js';
import { finishChanges } from '../shopping/api.js';
import { listUnpaid, payAsPlanned, paymentOf, skipBill } from './api.js';

/** Sam has made these records, and Alex's phone has them. Alex is the owner, so may do most. */
async function setUp(t, recordsOn) {
  const couple = await openCouple(t);
  const { alex, sam, cash, alexPhone } = couple;
  const records = [];
  for (const [type, fields] of recordsOn(cash)) records.push(await sam.save(type, fields));
  await alexPhone.store.sync();
  async function assertLanded(balance) {
    await alexPhone.store.sync();
    assert.deepEqual(problemsOn(alexPhone), []);
    assertHas(await sam.view(cash), { balance });
    await assertLikeFreshPhone(alexPhone, alex);
  }
  const save = ({ changes, mayLose }) => alexPhone.store.save(changes, { label: 'Pay', mayLose });
  return { ...couple, records, store: alexPhone.store, save, assertLanded };
}

const aBill = (cash) => [['plannedPayment', make.plannedPayment(cash)]];

test('payments of a bill that moved out of sight land as plain expenses, and leave the bill alone', async (t) => {
  const {
    sam,
    secret,
    records: [bill],
    store,
    assertLanded,
  } = await setUp(t, aBill);
  await payAsPlanned(store, bill, make.DAY);
  await payAsPlanned(store, (await listUnpaid(store))[0], make.DAY);
  await sam.save('plannedPayment', { ...bill, accountId: secret.id });
  const before = await sam.pull('plannedPayment');
  await assertLanded('40.00');
  assert.deepEqual([await sam.pull('plannedPayment'), await listUnpaid(store)], [before, []]);
});

test('it is still one payment if the owner of the hidden bill paid it from the same account', async (t) => {
  const {
    sam,
    cash,
    secret,
    records: [bill],
    samPhone,
    store,
    assertLanded,
  } = await setUp(t, aBill);
  const moved = await sam.save('plannedPayment', { ...bill, accountId: secret.id });
  await samPhone.store.sync();
  const { changes } = await paymentOf(samPhone.store, moved, make.expense(cash, { amount: '33' }));
  await samPhone.store.save(changes, { label: 'Pay' });
  await samPhone.store.sync();
  await payAsPlanned(store, bill, make.DAY);
  await assertLanded('67.00');
});

test('a payment stays on its bill when only the next occurrence was hidden', async (t) => {
  const {
    sam,
    secret,
    records: [bill],
    samPhone,
    store,
    assertLanded,
  } = await setUp(t, aBill);
  await samPhone.store.sync();
  await skipBill(samPhone.store, bill);
  await samPhone.store.sync();
  await sam.save('plannedPayment', {
    ...(await sam.view({ id: nextOccurrenceId(bill.id) })),
    accountId: secret.id,
  });
  await payAsPlanned(store, bill, make.DAY);
  await assertLanded('70.00');
  assert.equal((await store.linkedTo([bill.id], 'entry')).length, 1);
});

test('skipping a bill that moved out of sight is told in plain words', async (t) => {
  const {
    sam,
    secret,
    records: [bill],
    store,
  } = await setUp(t, aBill);
  await skipBill(store, bill);
  await sam.save('plannedPayment', { ...bill, accountId: secret.id });
  await store.sync();
  assert.equal(store.outbox.get()[0].problem.message, 'This is no longer shared with you.');
});

test('a card payment, a purchase, a refund and an income land without what was hidden', async (t) => {
  const [card, list] = [
    make.account('shared', { id: newId(), type: 'card' }),
    make.shoppingList('shared', { id: newId() }),
  ];
  const { sam, cash, secret, records, store, save, assertLanded } = await setUp(t, (on) => [
    ['account', card],
    ['shoppingList', list],
    ['cardBill', make.cardBill(card)],
    ['listItem', make.listItem(list)],
    ['entry', make.expense(on)],
    ['pocket', make.pocket(on)],
  ]);
  const [savedCard, savedList, cardBill, item, purchase, pocket] = records;
  const income = make.income(cash, { id: newId(), amount: '1000' });
  await save(await cardPaymentOf(store, cardBill, make.transfer(cash, card, { amount: '80' })));
  await save(await finishChanges(store, make.expense(cash, { amount: '7' }), [item]));
  await save({
    changes: [
      put('entry', make.expense(cash, { id: newId(), amount: '2', isRefund: true, refundOf: purchase.id })),
    ],
  });
  await save({
    changes: [
      put('entry', income),
      put('pocketMove', make.pocketMove(pocket, { id: newId(), entryId: income.id })),
    ],
  });

  await sam.save('account', { ...savedCard, visibility: 'balance' });
  await sam.save('shoppingList', { ...savedList, visibility: 'private' });
  await sam.save('entry', { ...purchase, accountId: secret.id });
  await sam.save('pocket', { ...pocket, accountId: secret.id });
  await assertLanded('1015.00');
});
