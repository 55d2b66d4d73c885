import { isViewer } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Interlude, Screen } from '../../shared/ui/index.js';
import { accountsToRecordOn } from '../accounts/choices.js';
import { FirstAccount } from '../accounts/FirstAccount.js';

/** Shows a form for a new loan to someone who can record one, and otherwise why not. */
export function MayLend({ title, children }) {
  const directory = useDirectory();
  if (isViewer(directory.me)) return <Interlude icon="👁️" title="Viewers do not record loans" />;
  if (accountsToRecordOn(directory).length > 0) return children;
  return (
    <Screen title={title}>
      <FirstAccount />
    </Screen>
  );
}
