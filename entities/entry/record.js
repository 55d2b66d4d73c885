import { isOpen, onOpenAccount } from '../access/audiences.js';
import { isManager, mayAmendOnAccount, maySendTo } from '../access/roles.js';
import { givingDetails } from '../giving/record.js';
import { LIMITS } from '../limits.js';
import { declareRecord } from '../records/declare.js';
import * as f from '../records/fields.js';
import { isOneSided, maskEntry, seesEntry } from './bridges.js';
import { checkEntry, otherCurrencyOf } from './check.js';
import { amountReceived, ENTRY_KINDS, isLoanEntry, movementsOf } from './movements.js';

const split = f.shape('Split', {
  id: f.optional(f.name('Split id')),
  categoryId: f.optional(f.link('Category', 'category')),
  amount: f.amount('Split amount'),
});

const decimalQuantity = f.positiveDecimal('Quantity');

// A quantity is a count more often than not, so it may come as a JSON number.
const quantity = {
  ...decimalQuantity,
  read: (value, ...rest) => decimalQuantity.read(typeof value === 'number' ? String(value) : value, ...rest),
};

const lineItem = f.shape('Line item', {
  id: f.optional(f.name('Item id')),
  name: f.name('Item name'),
  qty: f.optional(quantity, '1'),
  price: f.amount('Price', { signed: true, allowZero: true }),
});

const mayCreate = (record, writer, find) =>
  onOpenAccount(record, writer, find) && (!record.toAccountId || maySendTo(find(record.toAccountId), writer));

/** Allocations are edited with their income, so whoever may change it may change them, whoever made them. */
export function isOwnAllocation({ entryId }, writer, find) {
  const income = find(entryId);
  return income?.kind === 'income' && mayAmendOnAccount(income, writer, find);
}

const mayChange = (record, writer, find) =>
  !maskEntry(record, writer, find) &&
  (mayAmendOnAccount(record, writer, find) ||
    (record.kind === 'transfer' && isOwnAllocation(record, writer, find)));

function mayDelete(record, writer, find) {
  if (!maskEntry(record, writer, find)) return mayChange(record, writer, find);
  const otherSideLeft = isOneSided(record) && find(record.otherMemberId ?? record.memberId)?.leftAt;
  return record.createdBy === writer.id || (isManager(writer) && Boolean(otherSideLeft));
}

function addsTo(record) {
  const totals = movementsOf(record).map(({ accountId, amount }) => ({
    id: accountId,
    field: 'balance',
    amount,
  }));
  if (!record.loanId) return totals;
  const field = record.kind === 'repayment' ? 'repaid' : 'principal';
  return [...totals, { id: record.loanId, field, amount: amountReceived(record) }];
}

function accountsOf(record, find) {
  const ids = [record.accountId];
  if (record.kind === 'transfer') ids.push(record.toAccountId);
  if (isLoanEntry(record)) ids.push(find(record.loanId)?.accountId);
  return ids.map(find);
}

/** On an account that is not shared, a new entry is always its owner's, and stays so when it is sent again. */
function fillMember(record, stored, writer, find) {
  const account = find(record.accountId);
  const wasOwn = !stored || (stored.memberId === writer.id && stored.accountId === account.id);
  const isPersonal = wasOwn && account.visibility !== 'shared' && isOpen(account, writer);
  return { memberId: isPersonal ? writer.id : (record.memberId ?? stored?.memberId ?? writer.id) };
}

export const entry = declareRecord({
  type: 'entry',
  noun: 'entry',
  fields: {
    kind: f.choice('Kind', ENTRY_KINDS),
    accountId: f.link('Account', 'account'),
    toAccountId: f.optional(f.link('The account to send to', 'account')),
    loanId: f.optional(f.link('Loan', 'loan')),
    currency: f.currency(),
    amount: f.amount('Amount'),
    toAmount: f.optional(
      f.amount('Amount received', { currencyOf: (record, { find }) => otherCurrencyOf(record, find) }),
    ),
    rate: f.optional(f.positiveDecimal('Rate')),
    rateSource: f.optional(f.choice('Rate source', ['reference', 'manual'])),
    rateDate: f.optional(f.day('Rate date')),
    date: f.day('Date'),
    memberId: f.optional(f.link('Member', 'member')),
    splits: f.list('Splits', split, LIMITS.splits),
    lineItems: f.list('Line items', lineItem, LIMITS.lineItems),
    shop: f.optional(f.name('Shop')),
    notes: f.note('Notes'),
    tags: f.list('Tags', f.name('Tag'), LIMITS.tags),
    direction: f.optional(f.choice('Direction', ['out', 'in'])),
    noCash: f.flag('noCash'),
    forgiven: f.flag('Forgiven'),
    plannedPaymentId: f.optional(f.link('Planned payment', 'plannedPayment')),
    entryId: f.optional(f.link('Income', 'entry')),
    isRefund: f.flag('Refund'),
    refundOf: f.optional(f.link('The refunded purchase', 'entry')),
    isCorrection: f.flag('Correction'),
    isGiving: f.flag('Giving'),
    giving: givingDetails,
  },
  derived: {
    attachmentPath: f.optional(f.name('Photo')),
    otherMemberId: f.optional(f.link('Member', 'member')),
    deleted: f.flag('Deleted'),
  },
  fill: fillMember,
  addsTo,
  goesWith: ['entryId'],
  revives: 'loanId',

  seenBy: seesEntry,
  mask: maskEntry,
  accountsOf,
  mayCreate,
  mayChange,
  mayDelete,

  check: checkEntry,
});
