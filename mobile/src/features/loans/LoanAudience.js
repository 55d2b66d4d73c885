import { listOf } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';
import { secretAmong } from './api.js';
import { useLoanRecords } from './hooks.js';

/**
 * Who will see `what`, one loan or more with `people` (each `{ counterparty }`), when kept on an account.
 * `movesMoney` if its balance changes.
 */
export function LoanAudience({ accountId, people, what = 'this loan and who it is with', movesMoney }) {
  const { household, find } = useDirectory();
  const secret = secretAmong(people, useLoanRecords(), find);
  const account = find(accountId);
  if (!account) return null;

  if (account.visibility !== 'shared') {
    const isWatched = movesMoney && account.visibility === 'balance';
    const balance = isWatched ? ` Everyone will see the balance of ${account.name} change.` : '';
    return <Notice icon="🔒">{`Only you will see ${what}.${balance}`}</Notice>;
  }
  const caution = secret.length > 0 ? ` Until now, only you have seen loans with ${listOf(secret)}.` : '';
  return (
    <Notice icon="👥" tone={caution ? 'warning' : undefined}>
      {`Everyone in ${household.name} will see ${what}.${caution}`}
    </Notice>
  );
}
