export const LOAN_KINDS = ['loanOut', 'loanIn', 'repayment'];
export const ENTRY_KINDS = ['expense', 'income', 'transfer', ...LOAN_KINDS];

export const isLoanEntry = (entry) => LOAN_KINDS.includes(entry.kind);

/** What reaches a transfer's target, or what a loan entry counts for in its loan's currency. */
export const amountReceived = (entry) => entry.toAmount ?? entry.amount;

/** Whether money comes into `accountId`. A transfer always leaves it. */
export const isInflow = (entry) =>
  entry.kind === 'income' || entry.isRefund === true || entry.direction === 'in';

/** How an entry moves balances, as signed amounts. The hidden side of a bridge has no account. */
export function movementsOf(entry) {
  if (entry.noCash) return [];
  return [
    { accountId: entry.accountId, amount: isInflow(entry) ? entry.amount : `-${entry.amount}` },
    { accountId: entry.toAccountId, amount: amountReceived(entry) },
  ].filter(({ accountId }) => accountId);
}
