import { parseSentence } from '@household-budget/entities';
import { locale, today } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { accountsToRecordOn, accountsToSendTo } from '../accounts/choices.js';
import { useHandoff, useOpenEntryForm } from '../entryForm/handoff.js';

/** Opens the form that a sentence such as "45 fuel from cash" describes. */
export function useQuickSentence() {
  const directory = useDirectory();
  const [openEntryForm, openLoanForm, toast] = [useOpenEntryForm(), useHandoff('NewLoan'), useToast()];

  return (sentence) => {
    const { categories, household } = directory;
    const context = { accounts: accountsToSendTo(directory), categories, currency: household.baseCurrency };
    const { loan, ...entry } = parseSentence(sentence, { ...context, today: today(), locale });
    const open = (said) =>
      loan ? openLoanForm({ loan: { ...said, ...loan } }) : openEntryForm({ entry: said });

    const candidates = accountsToRecordOn(directory).filter(({ id }) => id === (entry.accountId ?? id));
    if (!entry.amount || candidates.some(({ currency }) => currency === entry.currency)) return open(entry);
    // An amount in one currency must not be saved as another.
    toast(`That is not an account in ${entry.currency}. Enter the amount in the account’s currency.`, {
      tone: 'warning',
    });
    return open({ ...entry, amount: null, notes: sentence });
  };
}
