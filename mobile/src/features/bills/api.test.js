import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextOccurrenceId, plannedEntryOf } from '@household-budget/entities';
import {
  addMember,
  assertHas,
  createFamily,
  make,
  startTestServer,
} from '../../../../server/testing/index.js';
import { remove } from '../../shared/store/changes.js';
import { openPhone } from '../../shared/testing/phone.js';
import {
  listSettled,
  listUnpaid,
  listUpcomingSpending,
  loadBill,
  payAsPlanned,
  paymentOf,
  reopenBill,
  saveBill,
  skipBill,
  undoOwnStep,
} from './api.js';
import { billsDue } from './dueSource.js';

const TODAY = '2027-01-16';

/** Monthly rent that the admin planned, and the stores of the admin and a member. */
async function setUp(t, fields) {
  const family = await createFamily(await startTestServer(t));
  const phone = await openPhone(family.admin);
  const bank = await phone.save('account', make.account('shared'));
  const cash = await phone.save('account', make.account('shared'));
  const bill = await phone.save(
    'plannedPayment',
    make.plannedPayment(bank, { dueDate: '2027-01-31', ...fields }),
  );
  await phone.store.sync();
  return {
    ...family,
    phone,
    bank,
    cash,
    bill,
    dana: phone.store,
    sam: (await openPhone(family.member)).store,
  };
}

/** Syncs in this order until all agree. No Save may be left over, waiting or refused. */
async function settle(...stores) {
  for (const store of [...stores, ...stores]) await store.sync();
  for (const store of stores) assert.deepEqual(store.outbox.get(), []);
}

const dueDates = async (store) => (await listUnpaid(store)).map(({ dueDate }) => dueDate);
const paymentsOf = async (store, bill) => (await loadBill(store, bill.id)).payments;

test('a member pays early in one tap: today’s entry, and one next occurrence', async (t) => {
  const { sam, dana, bill, member } = await setUp(t, { giving: { recipient: 'Food bank' } });
  await payAsPlanned(sam, bill, TODAY);
  await assert.rejects(payAsPlanned(sam, bill, TODAY), /already been paid/);
  await settle(sam, dana);

  const [payment, ...others] = await paymentsOf(dana, bill);
  assertHas(payment, { date: TODAY, amount: '30.00', memberId: member.member.id, isGiving: true });
  assert.deepEqual([payment.giving.recipient, others], ['Food bank', []]);
  assert.deepEqual(await dueDates(dana), ['2027-02-28']);
});

test('two offline phones make one payment and one next occurrence', async (t) => {
  const { sam, dana, bill, bank } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  await payAsPlanned(dana, bill, TODAY);
  await settle(dana, sam);
  for (const store of [sam, dana]) {
    assert.equal((await store.get(bank.id)).balance, '70.00');
    assert.deepEqual(await dueDates(store), ['2027-02-28']);
  }
});

test('payments from two accounts are both kept on the bill', async (t) => {
  const { sam, dana, bill, cash } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  const entry = { ...plannedEntryOf(bill, { currency: 'USD', date: TODAY }), accountId: cash.id };
  const { changes, mayLose } = await paymentOf(dana, bill, entry);
  const photo = { entryId: changes[0].record.id, bytes: make.photo('slip'), mimeType: 'image/jpeg' };
  await dana.save(changes, { mayLose, photo });
  await settle(sam, dana);
  assert.equal((await paymentsOf(sam, bill)).length, 2);
  assert.deepEqual(Buffer.from(await sam.photoOf(await sam.get(photo.entryId))), photo.bytes);
  assert.deepEqual(await dueDates(sam), ['2027-02-28']);
});

test('a skipped occurrence stays skipped on a new phone, and the 31st survives an edit', async (t) => {
  const { sam, dana, bill, owner } = await setUp(t);
  await skipBill(sam, bill);
  await settle(sam, dana);
  const [february] = await listUnpaid(dana);
  await saveBill(dana, { ...february, amount: '35' }, february);
  await skipBill(dana, february);
  await settle(dana);

  const { store } = await openPhone(owner);
  assert.deepEqual(await dueDates(store), ['2027-03-31']);
  assert.deepEqual(
    (await listSettled(store, 9)).map(({ status }) => status),
    ['skipped', 'skipped'],
  );
});

test('Undo takes back the entry and the next occurrence, and anyone can then pay again', async (t) => {
  const { sam, dana, bill, bank, owner } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  await settle(sam);
  await reopenBill(sam, bill);
  await payAsPlanned(sam, bill, TODAY);
  await settle(sam, dana);
  assert.deepEqual([(await paymentsOf(dana, bill)).length, await dueDates(dana)], [1, ['2027-02-28']]);

  await reopenBill(sam, bill);
  await settle(sam, dana);
  assert.deepEqual([(await dana.get(bank.id)).balance, await dueDates(dana)], ['100.00', ['2027-01-31']]);

  const { store: robin } = await openPhone(await addMember(owner, 'member', 'Robin'));
  await payAsPlanned(robin, bill, TODAY);
  await settle(robin, dana);
  assert.deepEqual([(await dana.get(bank.id)).balance, await dueDates(dana)], ['70.00', ['2027-02-28']]);
  await reopenBill(robin, bill);
  await settle(robin, dana);
  assert.deepEqual(await paymentsOf(dana, bill), []);
});

test('paying and undoing offline leaves another phone’s payment alone', async (t) => {
  const { sam, dana, phone, bank, member } = await setUp(t);
  const pay = (store, bill) => payAsPlanned(store, bill, TODAY);
  const sync = (store) => store.sync();
  const runs = [
    [pay, reopenBill],
    [skipBill, reopenBill],
    [pay, reopenBill, pay],
    [pay, reopenBill, pay, reopenBill],
    [pay, sync, (store, bill) => assert.rejects(undoOwnStep(store, bill), /Someone else has paid/)],
  ];
  for (const steps of runs) {
    const bill = await phone.save('plannedPayment', make.plannedPayment(bank));
    await settle(dana, sam);
    await pay(sam, bill);
    await sam.sync();
    const paid = await loadBill(sam, bill.id);
    member.server.advanceClock(60_000);
    for (const step of steps) await step(dana, bill);
    await settle(dana, sam);
    assert.deepEqual(await loadBill(dana, bill.id), paid);
  }
});

test('a phone whose first payment came second still pays the next occurrence', async (t) => {
  const { sam, dana, bill } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  await payAsPlanned(dana, bill, TODAY);
  await payAsPlanned(dana, (await listUnpaid(dana))[0], TODAY);
  await settle(sam, dana);
  assert.deepEqual(await dueDates(sam), ['2027-03-31']);
});

test('an offline payment that loses to another phone’s Undo is told, and can be applied again', async (t) => {
  const { sam, dana, bill, member } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  member.server.advanceClock(60_000);
  await dana.sync();
  await payAsPlanned(dana, bill, TODAY);
  await reopenBill(dana, bill);
  await settle(dana);
  await sam.sync();
  await sam.retry(sam.outbox.get()[0]);
  await settle(sam, dana);
  assert.deepEqual([(await paymentsOf(dana, bill)).length, await dueDates(dana)], [1, ['2027-02-28']]);
});

test('an offline payment of a deleted bill lands, and does not start it again', async (t) => {
  const { sam, dana, bill, bank } = await setUp(t);
  await dana.save([remove('plannedPayment', bill)], {});
  await payAsPlanned(sam, bill, TODAY);
  await settle(dana, sam);
  assert.equal((await sam.get(bank.id)).balance, '70.00');
  assert.deepEqual([await dueDates(sam), await sam.get(nextOccurrenceId(bill.id))], [[], null]);
});

test('an offline edit does not make a paid bill due again', async (t) => {
  const { sam, dana, bill } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  await saveBill(dana, { ...bill, name: 'Water rates' }, bill);
  await sam.sync();
  await dana.sync();
  assert.deepEqual(await dueDates(dana), ['2027-02-28']);
});

test('what is due and still to come holds repeats, and nothing of another’s only-me account', async (t) => {
  const { sam, dana, phone, bank, cash } = await setUp(t, { dueDate: '2026-12-31' });
  const secret = await phone.save('account', make.account('private'));
  await phone.save('plannedPayment', make.plannedPayment(secret, { dueDate: '2027-01-20', repeat: 'none' }));
  await phone.save(
    'plannedPayment',
    make.plannedPayment(bank, { dueDate: '2027-01-25', toAccountId: cash.id }),
  );
  await settle(dana, sam);

  const range = { from: '2027-01-01', to: '2027-01-31', today: TODAY };
  const due = (await billsDue.load(sam, range)).map(({ day, remindOn }) => `${day} ${remindOn}`);
  assert.deepEqual(due, ['2026-12-31 2026-12-29', '2027-01-31 2027-01-29', '2027-01-25 2027-01-23']);

  const toCome = async (store, span) => (await listUpcomingSpending(store, span)).map(({ date }) => date);
  assert.deepEqual(await toCome(sam, range), [TODAY, '2027-01-31']);
  assert.deepEqual(await toCome(dana, range), [TODAY, '2027-01-31', '2027-01-20']);
  assert.deepEqual(await toCome(sam, { from: '2026-12-01', to: '2026-12-31', today: TODAY }), []);
});

test('a bill that was paid while its sheet was open cannot be skipped', async (t) => {
  const { dana, sam, bill } = await setUp(t);
  await payAsPlanned(sam, bill, TODAY);
  await settle(sam, dana);
  await assert.rejects(skipBill(dana, bill), /no longer due/);
});
