import { useDirectory } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';

/** Who will see `what`, a loan or more, when kept on an account. `movesMoney` if its balance changes. */
export function LoanAudience({ accountId, what = 'this loan and who it is with', movesMoney }) {
  const { household, find } = useDirectory();
  const account = find(accountId);
  if (!account) return null;
  if (account.visibility === 'shared')
    return <Notice icon="👥">{`Everyone in ${household.name} will see ${what}.`}</Notice>;
  const isWatched = movesMoney && account.visibility === 'balance';
  const balance = isWatched ? ` Everyone will see the balance of ${account.name} change.` : '';
  return <Notice icon="🔒">{`Only you will see ${what}.${balance}`}</Notice>;
}
