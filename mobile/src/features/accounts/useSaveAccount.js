import { isNarrower } from '@household-budget/entities';
import { today } from '../../shared/format.js';
import { saveWithVisibility } from '../../shared/store/changes.js';
import { useStore } from '../../shared/store/hooks.js';
import { useConfirm } from '../../shared/ui/index.js';
import { continueInNewAccount } from './api.js';
import { VISIBILITY_LEVELS } from './labels.js';

const HISTORY = 'all its entries, however old, with their notes and photos, and its pockets, bills and loans';

const CONSEQUENCES = {
  'private shared': `Everyone will get its name, its balance and ${HISTORY}.`,
  'balance shared': `Everyone will get ${HISTORY}.`,
  'private balance':
    'Everyone will get its name and balance, and can send money to it. They can work out amounts as the balance moves.',
  'shared balance': `The other phones will lose ${HISTORY}. They keep its name and balance.`,
  'shared private': `The other phones will lose its name, its balance and ${HISTORY}. It leaves their household total.`,
  'balance private': 'The other phones will lose its name and balance. It leaves their household total.',
};

const BRIDGES = ' Transfers to and from accounts that they see stay, under your name.';

const SUCCESSOR = {
  title: 'Others have recorded on this account',
  message:
    'Hiding it would take their history from them. You can archive it, and go on in a new account with its balance. Everyone will see that balance move to you.',
  confirmLabel: 'Archive and go on in a new one',
};

/** Saves an account, saying first what a change of visibility will do. Gives its id, or null if the person backs out. */
export function useSaveAccount() {
  const store = useStore();
  const confirm = useConfirm();

  const agrees = ({ name, visibility }, was) =>
    confirm({
      title: `Make ${name} “${VISIBILITY_LEVELS[visibility].label}”?`,
      message: CONSEQUENCES[`${was} ${visibility}`] + (isNarrower(visibility, was) ? BRIDGES : ''),
      confirmLabel: 'Change who sees it',
    });

  return async (account, saved) => {
    if (saved && saved.visibility !== account.visibility && !(await agrees(account, saved.visibility)))
      return null;
    try {
      await saveWithVisibility(store, 'account', account, saved);
      return account.id;
    } catch (error) {
      if (error.code !== 'others_recorded_here') throw error;
      return (await confirm(SUCCESSOR))
        ? continueInNewAccount(store, await store.get(saved.id), account, today())
        : null;
    }
  };
}
