import { viewOf } from '@household-budget/entities';
import { listEntries } from '../entries/api.js';

/**
 * The reader's own accounts and their latest `limit` entries as `member` gets them, through the
 * server's own view function, with the `loans` of theirs that `member` gets. Hidden ones are only counted.
 */
export async function previewFor(store, member, limit) {
  const me = await store.me();
  const accountIds = (await store.all('account'))
    .filter(({ ownerMemberId }) => ownerMemberId === me.id)
    .map(({ id }) => id);
  const page = accountIds.length > 0 ? await listEntries(store, { accountIds }, { limit }) : { entries: [] };
  const entryIds = page.entries.map(({ id }) => id);
  const loanIds = [...new Set(page.entries.map(({ loanId }) => loanId))].filter(Boolean);
  const ledger = await store.ledgerOf([...accountIds, ...entryIds, ...loanIds]);

  function asSeen(ids) {
    const views = ids.map((id) => viewOf(ledger.row(id), member, ledger)).filter(Boolean);
    return { views, hidden: ids.length - views.length };
  }
  return {
    accounts: asSeen(accountIds),
    entries: asSeen(entryIds),
    loans: asSeen(loanIds).views,
    hasMore: Boolean(page.next),
  };
}
