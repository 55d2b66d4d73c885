import { onOpenAccount } from '../access/audiences.js';
import { mayAmendOnAccount, mayManageAccount } from '../access/roles.js';
import { REPEAT_STEPS } from '../dates/repeats.js';
import { invalid } from '../errors.js';
import { givingDetails } from '../giving/record.js';
import { currencyOfAccount, declareRecord } from '../records/declare.js';
import * as f from '../records/fields.js';
import { anchorOf, nextOccurrenceOf } from './occurrences.js';
import { losingBillPayment, losingCardPayment, overruledByBill } from './races.js';

const terms = {
  name: f.name('Name'),
  accountId: f.link('Account', 'account'),
  toAccountId: f.optional(f.link('The account to send to', 'account')),
  categoryId: f.optional(f.link('Category', 'category')),
  amount: f.amount('Amount'),
  billType: f.optional(f.choice('Bill type', ['prepaid', 'postpaid', 'other']), 'other'),
  repeat: f.optional(f.choice('Repeat', ['none', ...Object.keys(REPEAT_STEPS)]), 'none'),
  remindDaysBefore: f.optional(f.wholeNumber('Days before to remind', 0, 365), 0),
  shop: f.optional(f.name('Shop')),
  giving: givingDetails,
};

const termsOf = (bill) => JSON.stringify(Object.keys(terms).map((key) => bill[key]));

export const isSameOccurrence = (a, b) =>
  a.id === b.id && a.dueDate === b.dueDate && termsOf(a) === termsOf(b);

/**
 * Whoever records on the account may pay or skip a bill, make its next occurrence, and undo both.
 * Saving it unchanged is allowed too, since that is what a retry or a second phone sends.
 */
async function isPayingOrSkipping({ stored, next }, writer, ledger) {
  const bill = next ?? stored;
  if (!onOpenAccount(bill, writer, ledger.find)) return false;
  if (stored && next && !ledger.row(bill.id).deleted) {
    return isSameOccurrence(stored, next) && anchorOf(stored) === anchorOf(next);
  }
  if (stored && next && stored.status !== next.status) return isSameOccurrence(stored, next);
  return (await ledger.ofType('plannedPayment', { withDeleted: true })).some(({ record: previous }) => {
    const following = previous.name === bill.name && nextOccurrenceOf(previous);
    return following && isSameOccurrence(following, bill) && (next || previous.status === 'due');
  });
}

export const plannedPayment = declareRecord({
  type: 'plannedPayment',
  noun: 'planned payment',
  fields: {
    ...terms,
    dueDate: f.day('Due date'),
    firstDueDate: f.optional(f.day('First due date')),
    status: f.optional(f.choice('Status', ['due', 'paid', 'skipped']), 'due'),
  },
  currencyOf: currencyOfAccount,
  firstWriteWins: losingBillPayment,
  undoes: (bill, earlier) => bill.status === 'due' && ['paid', 'skipped'].includes(earlier.status),
  overrules: overruledByBill,

  seenBy: onOpenAccount,
  mayCreate: (bill, writer, find) => mayManageAccount(find(bill.accountId), writer),
  mayAlso: isPayingOrSkipping,

  check({ accountId, toAccountId }) {
    if (toAccountId === accountId) throw invalid('toAccountId', 'A transfer needs two different accounts.');
  },
});

export const cardBill = declareRecord({
  type: 'cardBill',
  noun: 'card bill',
  fields: {
    accountId: f.link('Card', 'account'),
    amount: f.amount('Amount'),
    statementDate: f.day('Statement date'),
    dueDate: f.day('Due date'),
    entryId: f.optional(f.link('Payment', 'entry')),
  },
  currencyOf: currencyOfAccount,
  firstWriteWins: losingCardPayment,

  seenBy: onOpenAccount,
  mayChange: mayAmendOnAccount,

  check({ accountId, statementDate, dueDate }, find) {
    if (find(accountId).type !== 'card') throw invalid('accountId', 'Only a credit card has card bills.');
    if (dueDate < statementDate)
      throw invalid('dueDate', 'The due date cannot be before the statement date.');
  },
});
