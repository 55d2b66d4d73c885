import { isOneSided, isOpen, listOf, maskEntry, sees } from '@household-budget/entities';

const WITH_DETAILS = 'with its amount, date, notes, tags and photo';

/** What `member` gets of an entry, in words that follow their name and "will see". Null if nothing. */
function shareOf(entry, member, find) {
  if (!sees({ type: 'entry', record: entry }, member, { find })) return null;
  const mask = maskEntry(entry, member, find);
  if (!mask) return 'this';
  if (mask.only) return 'only the amount, the date and whose it is, on the loan';
  if (entry.kind !== 'transfer')
    return `a loan payment ${WITH_DETAILS}, but not the loan or the other person`;

  const other = find(mask.replace.otherMemberId)?.displayName;
  const [title, account] = isOpen(find(entry.accountId), member)
    ? [`Transfer to ${other}`, find(entry.accountId)]
    : [`Transfer from ${other}`, find(entry.toAccountId)];
  return `“${title}” on ${account.name}, ${WITH_DETAILS}, but nothing about the other account`;
}

/**
 * Who sees an entry, as `{ icon, text }`. It asks the rules that the server uses, once for each
 * member, so it cannot promise more privacy than they give.
 */
export function describeAudience(entry, { me, household, activeMembers, find }, verb) {
  if (isOneSided(entry)) return { icon: '👁️', text: 'You see only one side of this entry.' };

  const others = activeMembers.filter(({ id }) => id !== me.id);
  const namesByShare = new Map();
  for (const member of others) {
    const share = shareOf(entry, member, find);
    namesByShare.set(share, [...(namesByShare.get(share) ?? []), member.displayName]);
  }
  // A newcomer stands in for everyone when the reader is alone.
  const isPublic = shareOf(entry, { id: 'newcomer' }, find) === 'this';
  if (isPublic) return { icon: '👥', text: `Everyone in ${household.name} ${verb} this.` };

  const sentences = [...namesByShare].flatMap(([share, names]) =>
    share ? `${listOf(names)} ${verb} ${share}.` : [],
  );
  const icon = sentences.length > 0 ? '👁️' : '🔒';
  if (sentences.length === 0) sentences.push(`Only you ${verb} this.`);
  const watched = [entry.accountId, entry.toAccountId]
    .map(find)
    .filter((account) => account?.visibility === 'balance');
  if (watched.length > 0 && !entry.noCash) {
    sentences.push(`Everyone ${verb} the balance of ${listOf(watched.map(({ name }) => name))} change.`);
  }
  return { icon, text: sentences.join(' ') };
}
