// A bridge is an entry with two sides, of which a reader may get only one: a transfer, or money
// moved on a loan. These two are the only ways in which an only-me account shows to anyone else.
import { isOpen, onOpenAccount, through } from '../access/audiences.js';
import { amountReceived, isLoanEntry } from './movements.js';

const STUB_FIELDS = [
  'id',
  'kind',
  'date',
  'direction',
  'noCash',
  'forgiven',
  'loanId',
  'memberId',
  'accountId',
  'amount',
  'currency',
];

// These would give away the other side's currency.
const NO_CONVERSION = { toAmount: null, rate: null, rateSource: null, rateDate: null };

const seesLoan = through('loanId', onOpenAccount);

export const seesEntry = (entry, reader, find) =>
  onOpenAccount(entry, reader, find) ||
  isOpen(find(entry.toAccountId), reader) ||
  seesLoan(entry, reader, find);

function maskTransfer(entry, reader, find) {
  const [source, target] = [find(entry.accountId), find(entry.toAccountId)];
  const ownerOf = (account) => account?.ownerMemberId ?? entry.otherMemberId;
  if (!isOpen(source, reader)) {
    const received = { amount: amountReceived(entry), currency: target.currency, lineItems: [] };
    return { replace: { ...NO_CONVERSION, ...received, accountId: null, otherMemberId: ownerOf(source) } };
  }
  const sentByReader = target?.visibility === 'balance' && entry.createdBy === reader.id;
  if (isOpen(target, reader) || sentByReader) return null;
  return { replace: { ...NO_CONVERSION, toAccountId: null, otherMemberId: ownerOf(target) } };
}

function maskLoanEntry(entry, reader, find) {
  if (!onOpenAccount(entry, reader, find)) {
    const { currency } = find(entry.loanId);
    return { only: STUB_FIELDS, replace: { accountId: null, amount: amountReceived(entry), currency } };
  }
  return seesLoan(entry, reader, find) ? null : { replace: { ...NO_CONVERSION, otherMemberId: null } };
}

/** What to hide from a reader who sees the entry, or null when they get all of it. */
export function maskEntry(entry, reader, find) {
  if (entry.kind === 'transfer') return maskTransfer(entry, reader, find);
  return isLoanEntry(entry) ? maskLoanEntry(entry, reader, find) : null;
}

/** True of a masked view, and of a stored bridge that was cut when its other side left the household. */
export const isOneSided = (entry) =>
  !entry.accountId ||
  (entry.kind === 'transfer' && !entry.toAccountId) ||
  (isLoanEntry(entry) && !entry.loanId);
