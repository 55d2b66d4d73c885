import {
  isSameOccurrence,
  nextOccurrenceId,
  nextOccurrenceOf,
  paymentIdOf,
  plannedEntryOf,
  repeatDaysOf,
  toMinor,
} from '@household-budget/entities';
import { put, remove } from '../../shared/store/changes.js';

const TYPE = 'plannedPayment';

// A payment outranks the status, which an edit made offline may have set back to "due".
const HAS_PAYMENT = `EXISTS (
  SELECT 1 FROM links JOIN records paid USING (id) WHERE target_id = records.id AND paid.type = 'entry' AND NOT paid.deleted
)`;
const IS_UNPAID = `(body->>'status' = 'due' AND NOT ${HAS_PAYMENT})`;

async function selectBills(store, rest, params) {
  const rows = await store.select(
    `SELECT body, ${HAS_PAYMENT} AS is_paid FROM records
     WHERE type = '${TYPE}' AND type != 'entry' AND NOT deleted AND ${rest}`,
    params,
  );
  return rows.map((row) => ({ ...JSON.parse(row.body), ...(row.is_paid && { status: 'paid' }) }));
}

export const listUnpaid = (store) =>
  selectBills(store, `${IS_UNPAID} ORDER BY body->>'dueDate', body->>'name'`);

/** The latest that were paid or skipped. */
export const listSettled = (store, limit) =>
  selectBills(store, `NOT ${IS_UNPAID} ORDER BY body->>'dueDate' DESC, id LIMIT ?`, [limit]);

/** `{ bill, payments, next }`, or null. */
export async function loadBill(store, id) {
  const [bill] = await selectBills(store, 'id = ?', [id]);
  if (!bill) return null;
  const [payments, next] = await Promise.all([
    store.linkedTo([id], 'entry'),
    store.get(nextOccurrenceId(id)),
  ]);
  return { bill, payments, next };
}

/** `{ bill, day }` for each unpaid bill that is due by `to`, and for its repeats from `from` to `to`. */
export async function listOccurrences(store, range) {
  const bills = (await listUnpaid(store)).filter(({ dueDate }) => dueDate <= range.to);
  const successors = await store.getMany(bills.map(({ id }) => nextOccurrenceId(id)));
  const isSucceeded = (bill) => successors.some(({ id }) => id === nextOccurrenceId(bill.id));
  return bills.flatMap((bill) =>
    [bill.dueDate, ...(isSucceeded(bill) ? [] : repeatDaysOf(bill, range))].map((day) => ({ bill, day })),
  );
}

/**
 * What unpaid bills will add to spending from `from` to `to`, shaped like postings. An overdue one
 * counts today. On a shared account it is nobody's until someone pays it.
 */
export async function listUpcomingSpending(store, { from, to, today }) {
  const accounts = new Map((await store.all('account')).map((account) => [account.id, account]));
  return (await listOccurrences(store, { from, to }))
    .map(({ bill, day }) => ({ bill, date: day < today ? today : day }))
    .filter(
      ({ bill, date }) => !bill.toAccountId && accounts.has(bill.accountId) && date >= from && date <= to,
    )
    .map(({ bill: { accountId, categoryId, amount }, date }) => {
      const { currency, visibility, ownerMemberId } = accounts.get(accountId);
      const memberId = visibility === 'shared' ? null : ownerMemberId;
      return { date, accountId, categoryId, memberId, currency, minor: toMinor(amount, currency) };
    });
}

/** Reads the bill afresh, since a sync may have changed it while a form was open. */
async function settling(store, id, status) {
  const found = await loadBill(store, id);
  if (!found) return [];
  const next = found.next ? null : nextOccurrenceOf(found.bill);
  return [put(TYPE, { ...found.bill, status }), ...(next ? [put(TYPE, next)] : [])];
}

/** The Save, as `{ changes, mayLose }`, in which `entry` pays a bill. */
export async function paymentOf(store, bill, entry) {
  const id = paymentIdOf(bill.id, entry.accountId);
  if (await store.get(id)) throw new Error(`${bill.name} has already been paid from this account.`);
  const changes = await settling(store, bill.id, 'paid');
  const plannedPaymentId = changes.length > 0 ? bill.id : null;
  return { changes: [put('entry', { ...entry, id, plannedPaymentId }), ...changes], mayLose: true };
}

export async function payAsPlanned(store, bill, today) {
  const [{ currency }, me] = await Promise.all([store.get(bill.accountId), store.me()]);
  const entry = { ...plannedEntryOf(bill, { currency, date: today }), memberId: me.id };
  const { changes, mayLose } = await paymentOf(store, bill, entry);
  await store.save(changes, { label: `Pay ${bill.name}`, mayLose });
}

export async function skipBill(store, bill) {
  const { status } = (await loadBill(store, bill.id))?.bill ?? {};
  if (status !== 'due') throw new Error(`${bill.name} is no longer due.`);
  await store.save(await settling(store, bill.id, 'skipped'), { label: `Skip ${bill.name}`, mayLose: true });
}

/** Undoes paying or skipping. The next occurrence goes too, unless someone has changed or paid it. */
export async function reopenBill(store, { id }) {
  const found = await loadBill(store, id);
  if (!found) throw new Error('This planned payment has been deleted.');
  const { bill, payments, next } = found;
  const planned = nextOccurrenceOf(bill);
  const isUntouched = planned && next?.status === 'due' && isSameOccurrence(planned, next);
  const changes = [
    ...payments.map((payment) => remove('entry', payment)),
    put(TYPE, { ...bill, status: 'due' }),
    ...(isUntouched ? [remove(TYPE, next)] : []),
  ];
  await store.save(changes, { label: `Mark ${bill.name} as not paid`, mayLose: true });
}

/** For Undo just after paying or skipping, by when a sync may have shown that someone else paid first. */
export async function undoOwnStep(store, bill) {
  const [me, payments] = await Promise.all([store.me(), store.linkedTo([bill.id], 'entry')]);
  const own = payments.filter(({ createdBy, updatedBy }) => [createdBy, updatedBy].includes(me.id));
  if (own.length === payments.length) return reopenBill(store, bill);
  if (own.length === 0) throw new Error(`Someone else has paid ${bill.name}, so it stays paid.`);
  const changes = own.map((payment) => remove('entry', payment));
  return store.save(changes, { label: `Undo paying ${bill.name}` });
}

/** A new due date or rhythm is the new anchor. Any other edit keeps the 31st the 31st. */
export function saveBill(store, bill, saved) {
  const keepsRhythm = saved?.dueDate === bill.dueDate && saved.repeat === bill.repeat;
  const firstDueDate = keepsRhythm ? saved.firstDueDate : null;
  return store.save([put(TYPE, { ...bill, firstDueDate })], { label: bill.name });
}
