// Two phones may pay one bill while offline. These give the ids in a push that came second, which
// are answered `stale` and change nothing. `bill` and `records` are the push's own, not yet checked.
import { isId } from '../records/fields.js';
import { nextOccurrenceId, paymentIdOf } from './occurrences.js';

const isPaymentOf = (billId, { id, accountId }) => isId(accountId) && id === paymentIdOf(billId, accountId);

/** A push may hold several Saves, such as an Undo and then a new payment. */
const earlierThan = (bill, records) => records.slice(0, records.indexOf(bill));

const followsUndo = (bill, records, ids) =>
  earlierThan(bill, records).some(({ id, deleted }) => deleted && ids.includes(id));

export function losingBillPayment(bill, records, ledger) {
  const row = ledger.row(bill.id);
  if (!row || !['paid', 'skipped'].includes(bill.status)) return [];
  const { id, status } = row.record;
  const nextId = nextOccurrenceId(id);
  const isPayment = (record) => record.plannedPaymentId === id && isPaymentOf(id, record);
  const made = records.filter((record) => record.id === nextId || isPayment(record)).map((each) => each.id);
  if (made.length === 0 || followsUndo(bill, records, made)) return [];

  // Deleting a bill ends its repeats. The money was still paid, so only the entry lands.
  const isEnded = row.deleted && !earlierThan(bill, records).some((record) => record.id === id);
  if (status === 'due') return isEnded ? [id, nextId] : [];
  const repeated = made.filter(ledger.row);
  return status === 'skipped' && bill.status === 'paid' ? repeated : [id, ...repeated];
}

export function losingCardPayment(bill, records, ledger) {
  const firstId = ledger.find(bill.id)?.entryId;
  if (!firstId || ledger.row(firstId)?.deleted || followsUndo(bill, records, [firstId])) return [];
  const payment = records.find((record) => record.id === bill.entryId && isPaymentOf(bill.id, record));
  return payment ? [bill.id, payment.id].filter(ledger.row) : [];
}
