import { loanStepOf } from '@household-budget/entities';

/** The words for each direction of loan. */
export const SIDES = {
  lent: {
    start: 'I lent',
    loan: 'Loan to',
    advance: 'Lent to',
    repay: 'Repaid by',
    forgive: 'Forgiven for',
    more: 'Lend more',
    pay: 'Record a payment from',
    tone: 'positive',
  },
  borrowed: {
    start: 'I borrowed',
    loan: 'Loan from',
    advance: 'Borrowed from',
    repay: 'Repaid to',
    forgive: 'Forgiven by',
    more: 'Borrow more',
    pay: 'Record a payment to',
    tone: 'negative',
  },
};

export const REPEATS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

export const loanTitle = ({ direction, counterparty }) => `${SIDES[direction].loan} ${counterparty}`;

/** "Lent to Robin", "Repaid by Robin". The name comes from the loan, and is never stored in the entry. */
export const stepTitle = (entry, { direction, counterparty }) =>
  `${SIDES[direction][loanStepOf(entry)]} ${counterparty}`;
