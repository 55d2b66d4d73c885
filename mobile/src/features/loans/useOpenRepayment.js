import { today } from '../../shared/format.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { useHandoff, useOpenEntryForm } from '../entryForm/handoff.js';
import { loadLoans } from './api.js';
import { openLoansWith } from './groups.js';
import { SIDES } from './labels.js';

/** Opens the repayment of a person's loans, filled in with what an `entry` from a sentence says. */
export function useOpenRepayment() {
  const [store, directory, toast] = [useStore(), useDirectory(), useToast()];
  const [openPayment, openEntryForm] = [useHandoff('LoanPayment'), useOpenEntryForm()];

  return async ({ direction, counterparty }, entry) => {
    const loans = openLoansWith(counterparty, await loadLoans(store, today()), directory);
    const loan = loans.find((each) => each.direction === direction && each.currency === entry.currency);
    if (loan) return openPayment({ params: { id: loan.id }, given: entry });

    // What was never recorded as a loan was recorded as spending, or is spending now.
    const isRefund = direction === 'lent';
    const missing = `${SIDES[direction].loan.toLowerCase()} ${counterparty} in ${entry.currency}`;
    toast(`There is no open ${missing}, so this is ${isRefund ? 'a refund' : 'an expense'}.`);
    return openEntryForm({ entry: { ...entry, kind: 'expense', shop: counterparty, isRefund } });
  };
}
