import { isOpen } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';

/** Warns, before a report leaves the app, that it covers accounts whose entries the family does not see. */
export function PrivateNotice({ accountIds = [], onChange }) {
  const { me, accounts } = useDirectory();
  const covered = accounts.filter(
    (account) => isOpen(account, me) && (accountIds.length === 0 || accountIds.includes(account.id)),
  );
  const sharedIds = covered.filter(({ visibility }) => visibility === 'shared').map(({ id }) => id);
  if (sharedIds.length === covered.length) return null;

  const leaveOut = { label: 'Leave out', onPress: () => onChange({ accountIds: sharedIds }) };
  return (
    <Notice tone="warning" icon="🔒" action={sharedIds.length > 0 && leaveOut}>
      This report covers accounts whose entries only you see.
    </Notice>
  );
}
