import { isAdvance } from '@household-budget/entities';
import { useDealings } from './hooks.js';
import { useDeleteLoan } from './useDeleteLoan.js';

/** A loan cannot do without its only lending. For that entry, this gives what deleting it must do. */
export function useDeleteWithLoan(entry) {
  const { loan, history = [] } = useDealings(entry.loanId).data ?? {};
  const deleteLoan = useDeleteLoan();
  const advances = history.filter((step) => step.loan.id === entry.loanId && isAdvance(step.entry));
  const isOnlyAdvance = advances.length === 1 && advances[0].entry.id === entry.id;
  return (
    isOnlyAdvance &&
    (() => deleteLoan(loan, `This is all that was ${loan.direction}, so the loan goes with it.`))
  );
}
