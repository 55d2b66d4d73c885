import { useDirectory } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';
import { describeAudience } from './audience.js';

/** Says who gets what of an entry, which may be half filled in. A loan entry needs its `loan`, saved or not. */
export function AudienceNotice({ entry, loan, saved }) {
  const directory = useDirectory();
  const isReady = (entry.kind !== 'transfer' || entry.toAccountId || saved) && (loan || !entry.loanId);
  if (!isReady) return null;
  const find = (id) => (id && id === loan?.id ? loan : directory.find(id));
  const { icon, text } = describeAudience(entry, { ...directory, find }, saved ? 'can see' : 'will see');
  return <Notice icon={icon}>{text}</Notice>;
}
