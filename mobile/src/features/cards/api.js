import {
  addDays,
  amountReceived,
  cardDueDate,
  cardFiguresOf,
  fromMinor,
  isDebt,
  lastStatementDate,
  paymentIdOf,
} from '@household-budget/entities';
import { put } from '../../shared/store/changes.js';
import { likeliestAccounts } from '../accounts/choices.js';
import { effectOn, listEntries } from '../entries/api.js';

const MOST_SINCE_STATEMENT = 5000;

// The link outlives a deleted transfer until the next sync, so the transfer itself is looked for.
const PAYMENT = `(SELECT paid.body FROM records paid WHERE paid.id = records.body->>'entryId' AND NOT paid.deleted)`;

async function selectBills(store, rest, params) {
  const rows = await store.select(
    `SELECT body, ${PAYMENT} AS payment FROM records
     WHERE type = 'cardBill' AND type != 'entry' AND NOT deleted AND ${rest}`,
    params,
  );
  return rows.map(({ body, payment }) => ({
    ...JSON.parse(body),
    isPaid: Boolean(payment),
    paidAmount: payment && amountReceived(JSON.parse(payment)),
  }));
}

export const listUnpaidCardBills = (store) =>
  selectBills(store, `${PAYMENT} IS NULL ORDER BY body->>'dueDate'`);

/** A card's bills: unpaid ones first, then the latest. */
export const listBillsOfCard = (store, accountId, limit) =>
  selectBills(store, `body->>'accountId' = ? ORDER BY payment NOT NULL, body->>'dueDate' DESC LIMIT ?`, [
    accountId,
    limit,
  ]);

/** `{ bill, payments }`, or null. It has two payments when two phones paid it from different accounts. */
export async function loadCardBill(store, id) {
  const [bill] = await selectBills(store, 'id = ?', [id]);
  if (!bill) return null;
  const possibleIds = (await store.all('account')).map((account) => paymentIdOf(id, account.id));
  return {
    bill,
    payments: await store.getMany([...new Set([bill.entryId, ...possibleIds])].filter(Boolean)),
  };
}

/** The bill of a card's last statement: what was owed on that day, without what came after it. */
export async function likelyBill(store, accountId, today) {
  const card = await store.get(accountId);
  const statementDate = lastStatementDate(card, today);
  const since = { accountIds: [accountId], from: addDays(statementDate, 1) };
  const { entries } = await listEntries(store, since, { limit: MOST_SINCE_STATEMENT });
  const owed = entries.reduce((total, entry) => total + effectOn(card, entry), cardFiguresOf(card).owed);
  const amount = owed > 0n ? fromMinor(owed, card.currency) : null;
  return { accountId, amount, statementDate, dueDate: cardDueDate(card, statementDate) };
}

/** The transfer to offer. The bill's amount is left out where it would be read in another currency. */
export function likelyTransfer({ accountId: toAccountId, amount }, directory) {
  const { currency } = directory.find(toAccountId);
  const payers = likeliestAccounts(directory).filter(({ type }) => !isDebt(type));
  const alike = payers.find((account) => account.currency === currency);
  return { kind: 'transfer', accountId: (alike ?? payers[0])?.id, toAccountId, amount: alike && amount };
}

/** The Save, as `{ changes, mayLose }`, in which the transfer `entry` pays a card bill. */
export async function cardPaymentOf(store, { id, accountId }, entry) {
  if (entry.kind !== 'transfer' || entry.toAccountId !== accountId) {
    throw new Error('A card bill is paid by a transfer to its card.');
  }
  const [bill] = await selectBills(store, 'id = ?', [id]);
  if (bill?.isPaid) throw new Error('This card bill has already been paid.');
  const payment = { ...entry, id: paymentIdOf(id, entry.accountId) };
  const marking = bill ? [put('cardBill', { ...bill, entryId: payment.id })] : [];
  return { changes: [put('entry', payment), ...marking], mayLose: true };
}
