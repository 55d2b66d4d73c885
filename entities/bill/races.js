// Two phones may pay one bill while offline. These give the ids in a push that came second, which
// are answered `stale` and change nothing. `bill` and `records` are the push's own, not yet checked.
import { isOpen } from '../access/audiences.js';
import { mayManageAccount } from '../access/roles.js';
import { isId } from '../records/fields.js';
import { nextOccurrenceId, nextOccurrenceOf, paymentIdOf } from './occurrences.js';

const isPaymentOf = (billId, { id, accountId }) => isId(accountId) && id === paymentIdOf(billId, accountId);

/** A push may hold several Saves, such as an Undo and then a new payment. */
const earlierThan = (bill, records) => records.slice(0, records.indexOf(bill));

const followsUndo = (bill, records, ids) =>
  earlierThan(bill, records).some(({ id, deleted }) => deleted && ids.includes(id));

const isSettled = ({ status }) => status === 'paid' || status === 'skipped';

const pays = (billId) => (record) => record.plannedPaymentId === billId && isPaymentOf(billId, record);

export function losingBillPayment(bill, records, ledger) {
  const row = ledger.row(bill.id);
  if (!row || !isSettled(bill)) return [];
  const { id, status } = row.record;
  const nextId = nextOccurrenceId(id);
  const made = records.filter((record) => record.id === nextId || pays(id)(record)).map((each) => each.id);
  if (made.length === 0 || followsUndo(bill, records, made)) return [];

  // Deleting a bill ends its repeats. The money was still paid, so only the entry lands.
  const isEnded = row.deleted && !earlierThan(bill, records).some((record) => record.id === id);
  const repeated = made.filter(ledger.row);
  // An edit that crossed the first payment can leave a bill due, though its payment is there.
  const standing = repeated.filter((each) => !ledger.row(each).deleted);
  if (status === 'due') return isEnded ? [id, nextId, ...standing] : standing;
  return status === 'skipped' && bill.status === 'paid' ? repeated : [id, ...repeated];
}

/**
 * A payer's copy of a bill may be from before an edit, or lack an account that is hidden from them. Neither
 * may cost them the payment. Gives `[record, fields]` for what the stored bill decides, or null to drop it.
 */
export function overruledByBill(bill, records, ledger, writer) {
  const row = ledger.row(bill.id);
  if (row?.type !== 'plannedPayment' || row.deleted || !isSettled(bill)) return [];
  const stored = row.record;
  const account = ledger.find(stored.accountId);
  if (!isOpen(account, writer)) return [];
  const nextId = nextOccurrenceId(stored.id);
  const next = records.find((record) => record.id === nextId && !record.deleted && !isSettled(record));

  if (row.edited && !mayManageAccount(account, writer) && records.some(pays(stored.id))) {
    const following = nextOccurrenceOf(stored);
    return [
      [bill, { ...stored, status: bill.status }],
      [next, following && { ...following, createdBy: ledger.find(nextId)?.createdBy ?? writer.id }],
    ];
  }
  const target = ledger.find(stored.toAccountId);
  const isHidden = target?.visibility === 'private' && !isOpen(target, writer);
  return isHidden ? [[next, { toAccountId: target.id }]] : [];
}

export function losingCardPayment(bill, records, ledger) {
  const firstId = ledger.find(bill.id)?.entryId;
  if (!firstId || ledger.row(firstId)?.deleted || followsUndo(bill, records, [firstId])) return [];
  const payment = records.find((record) => record.id === bill.entryId && isPaymentOf(bill.id, record));
  return payment ? [bill.id, payment.id].filter(ledger.row) : [];
}
