// An income's allocations are rows of `{ type, record }` that link to it: a move for each pocket or
// budget, and a transfer to each other account that holds one of those pockets.
import { mayChange } from '../access/permissions.js';
import { fromMinor, sum, toMinor } from '../money/amounts.js';
import { derivedId } from '../records/derivedId.js';

const isTransferRow = ({ type }) => type === 'entry';

const targetIdOf = ({ record }) => record.pocketId ?? record.budgetId ?? record.toAccountId;

/** The account that a row's money ends up in. A budget has none. */
const accountIdOf = ({ record }, find) => record.toAccountId ?? find(record.pocketId)?.accountId;

export const totalOfRows = (rows, currency) =>
  sum(rows.map(({ record }) => toMinor(record.amount, currency)));

/** Parts the rows that `writer` may rewrite from those `locked`. A transfer and its moves go together. */
export function partAllocations(rows, writer, find) {
  const refused = rows.filter(({ type, record }) => !mayChange(type, record, writer, find));
  const lockedAccountIds = refused.map((row) => accountIdOf(row, find)).filter(Boolean);
  const isLocked = (row) => refused.includes(row) || lockedAccountIds.includes(accountIdOf(row, find));
  return { locked: rows.filter(isLocked), editable: rows.filter((row) => !isLocked(row)) };
}

/** The moves among `rows`, as shares. */
export const sharesOfRows = (rows, currency) =>
  rows
    .filter((row) => !isTransferRow(row))
    .map((row) => ({
      targetType: row.record.pocketId ? 'pocket' : 'budget',
      targetId: targetIdOf(row),
      minor: toMinor(row.record.amount, currency),
    }));

/**
 * By account, how far the saved transfers are from the saved moves. A pocket that was deleted took its
 * move with it, but its money did go to the other account, and an edit must not bring it back.
 */
export function unmatchedTransfers(rows, saved, find) {
  return rows
    .map((row) => ({
      accountId: accountIdOf(row, find),
      minor: toMinor(row.record.amount, saved.currency) * (isTransferRow(row) ? 1 : -1),
    }))
    .filter(({ accountId }) => accountId && accountId !== saved.accountId);
}

/** The rows that give `income` these `shares`. They take the ids of `existing` rows, or else derived ones. */
export function allocationRows(income, shares, { existing, unmatched, find }) {
  const { id: entryId, accountId, currency, date } = income;
  function rowOf(type, targetId, minor, fields) {
    const old = existing.find((row) => targetIdOf(row) === targetId)?.record;
    const id = old?.id ?? derivedId(entryId, targetId);
    return { type, record: { ...old, ...fields, id, entryId, date, amount: fromMinor(minor, currency) } };
  }

  const sent = new Map();
  const toAccounts = shares.map(({ targetId, minor }) => ({ accountId: find(targetId).accountId, minor }));
  for (const part of [...toAccounts, ...unmatched]) {
    sent.set(part.accountId, (sent.get(part.accountId) ?? 0) + part.minor);
  }
  const transfers = [...sent]
    .filter(([toAccountId, minor]) => toAccountId && toAccountId !== accountId && minor > 0)
    .map(([toAccountId, minor]) =>
      rowOf('entry', toAccountId, minor, { kind: 'transfer', accountId, toAccountId, currency }),
    );
  const moves = shares.map(({ targetType, targetId, minor }) =>
    rowOf(`${targetType}Move`, targetId, minor, { [`${targetType}Id`]: targetId }),
  );
  return [...transfers, ...moves];
}

/** How much of an income `rows` take out of what is free to spend in its account. */
export const earmarkedByRows = (rows, { accountId, currency }, find) =>
  totalOfRows(
    rows.filter((row) => isTransferRow(row) || accountIdOf(row, find) === accountId),
    currency,
  );
