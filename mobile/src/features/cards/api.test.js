import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardFiguresOf } from '@household-budget/entities';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { remove } from '../../shared/store/changes.js';
import { openPhone } from '../../shared/testing/phone.js';
import { sumEntries } from '../entries/api.js';
import { cardPaymentOf, likelyBill, listUnpaidCardBills, loadCardBill } from './api.js';

async function setUp(t) {
  const { owner, admin, member } = await createFamily(await startTestServer(t));
  const phone = await openPhone(owner);
  const bank = await phone.save('account', make.account('shared'));
  const card = await phone.save('account', make.account('shared', { type: 'card', openingBalance: '0' }));
  await phone.save('entry', make.expense(card, { amount: '80' }));
  await phone.store.sync();
  const bill = await member.save('cardBill', make.cardBill(card));
  await phone.store.sync();
  const [alex, dana] = [phone.store, (await openPhone(admin)).store];

  async function pay(store, from = bank) {
    const { changes, mayLose } = await cardPaymentOf(
      store,
      bill,
      make.transfer(from, card, { amount: '80' }),
    );
    await store.save(changes, { mayLose });
  }
  async function settle() {
    for (const store of [alex, dana, alex]) await store.sync();
    assert.deepEqual([alex.outbox.get(), dana.outbox.get()], [[], []]);
  }
  const owed = async (store) => cardFiguresOf(await store.get(card.id)).owed;
  return { member, phone, alex, dana, bank, bill, pay, settle, owed };
}

test('a bill starts from what was owed on the statement day', async (t) => {
  const { phone, alex, bank } = await setUp(t);
  const terms = { type: 'card', openingBalance: '-300', statementDay: 25, dueDay: 15 };
  const card = await phone.save('account', make.account('shared', terms));
  await phone.save('entry', make.expense(card, { amount: '20', date: '2026-12-25' }));
  await phone.save('entry', make.expense(card, { amount: '54.30', date: '2026-12-26' }));
  await phone.save('entry', make.transfer(bank, card, { amount: '100', date: '2027-01-02' }));
  const { amount, statementDate, dueDate } = await likelyBill(alex, card.id, '2027-01-06');
  assert.deepEqual([amount, statementDate, dueDate], ['320.00', '2026-12-25', '2027-01-15']);
});

test('two offline phones pay a card bill once, and the transfer is not spending', async (t) => {
  const { alex, dana, bank, bill, pay, settle, owed } = await setUp(t);
  await assert.rejects(cardPaymentOf(alex, bill, make.expense(bank)), /by a transfer/);
  await pay(alex);
  await assert.rejects(pay(alex), /already been paid/);
  await pay(dana);
  await settle();
  assert.deepEqual([await owed(dana), await listUnpaidCardBills(dana)], [0n, []]);
  assert.deepEqual(await sumEntries(dana, {}), [{ flow: 'spent', currency: 'USD', minor: 8000 }]);
});

test('deleting the transfer makes the bill unpaid on every phone, to be paid again', async (t) => {
  const { alex, dana, bill, pay, settle, owed } = await setUp(t);
  const unpay = async () => alex.save([remove('entry', (await loadCardBill(alex, bill.id)).payments[0])], {});
  await pay(alex);
  await settle();
  await unpay();
  assert.equal((await listUnpaidCardBills(alex)).length, 1);
  await pay(alex);
  await settle();
  assert.deepEqual([await owed(dana), await listUnpaidCardBills(dana)], [0n, []]);

  await unpay();
  await settle();
  assert.deepEqual([await owed(dana), (await listUnpaidCardBills(dana)).length], [8000n, 1]);
});

test('a payment from an only-me account shows the bill as paid, and a second one shows beside it', async (t) => {
  const { phone, alex, dana, bill, pay, settle } = await setUp(t);
  await pay(alex, await phone.save('account', make.account('private')));
  await pay(dana);
  await settle();
  const { bill: seen, payments } = await loadCardBill(dana, bill.id);
  assert.deepEqual([seen.isPaid, payments.length, payments[0].accountId], [true, 2, null]);
});

test('a member pays their card bill after someone else’s transfer for it was deleted', async (t) => {
  const { member, alex, dana, bill, pay, settle, owed } = await setUp(t);
  await pay(alex);
  await alex.save([remove('entry', (await loadCardBill(alex, bill.id)).payments[0])], {});
  await settle();
  member.server.advanceClock(60_000);
  const { store: sam } = await openPhone(member);
  await pay(sam);
  await sam.sync();
  await settle();
  const [payment] = (await loadCardBill(dana, bill.id)).payments;
  assert.deepEqual([await owed(dana), payment.createdBy], [0n, member.member.id]);
});
