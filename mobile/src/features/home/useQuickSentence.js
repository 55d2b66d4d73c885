import { parseSentence } from '@household-budget/entities';
import { locale, today } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { accountForGift, accountsToRecordOn, accountsToSendTo } from '../accounts/choices.js';
import { useHandoff, useOpenEntryForm } from '../entryForm/handoff.js';
import { useHabits } from '../entryForm/hooks.js';
import { useOpenRepayment } from '../loans/useOpenRepayment.js';

function contextOf(directory, shops) {
  const { me, activeMembers, categories, household } = directory;
  const currency = household.baseCurrency;
  const members = activeMembers
    .filter(({ id }) => id !== me.id)
    .map((member) => ({ ...member, accountId: accountForGift(directory, member, currency)?.id }));
  const accounts = accountsToSendTo(directory);
  return { accounts, categories, shops, members, currency, today: today(), locale };
}

/** Opens the form that a sentence such as "45 fuel from cash" describes. */
export function useQuickSentence() {
  const [directory, toast] = [useDirectory(), useToast()];
  const [openEntryForm, openLoanForm] = [useOpenEntryForm(), useHandoff('NewLoan')];
  const openRepayment = useOpenRepayment();
  // The entry form needs these too, and so opens without a wait.
  const habits = useHabits().data;

  function open({ loan, ...entry }) {
    if (!loan) return openEntryForm({ entry });
    return loan.isRepayment ? openRepayment(loan, entry) : openLoanForm({ loan: { ...entry, ...loan } });
  }

  return (sentence) => {
    const said = parseSentence(sentence, contextOf(directory, habits?.shops));
    const usable = accountsToRecordOn(directory);
    // "Gift for Dana" may name Dana's balance-only account, on which only she records.
    const account = usable.find(({ id }) => id === said.accountId);
    const entry = { ...said, accountId: account?.id ?? null };
    const candidates = account ? [account] : usable;
    if (!entry.amount || candidates.some(({ currency }) => currency === entry.currency)) return open(entry);
    // An amount in one currency must not be saved as another.
    toast(`That is not an account in ${entry.currency}. Enter the amount in the account’s currency.`, {
      tone: 'warning',
    });
    return open({ ...entry, amount: null, notes: sentence });
  };
}
