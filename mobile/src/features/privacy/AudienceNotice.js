import { including } from '../../shared/store/directory.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';
import { describeAudience } from './audience.js';

/** Says who gets what of an entry, which may be half filled in. A loan entry needs its `loan`, saved or not. */
export function AudienceNotice({ entry, loan, saved, prefix = '' }) {
  const directory = useDirectory();
  const isReady = (entry.kind !== 'transfer' || entry.toAccountId || saved) && (loan || !entry.loanId);
  if (!isReady) return null;
  const { icon, text } = describeAudience(entry, including(loan, directory), saved ? 'can see' : 'will see');
  return <Notice icon={icon}>{prefix + text}</Notice>;
}
