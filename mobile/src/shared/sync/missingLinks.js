// After a restore, phones send back in any order, so a record may need one that has yet to return.
import { linksOf, mapLinks } from '@household-budget/entities';
import { JSON_LIST } from '../storage/connection.js';

export const AWAITING = {
  kind: 'awaiting',
  message:
    'This needs a record that another member has yet to send back, and goes by itself when they do. Trying again saves it without.',
};

/** The ids that the changes link to and that this phone lacks, but for those in `comingIds`. */
export async function missingLinksOf(sql, changes, comingIds = new Set()) {
  const ids = changes
    .flatMap(({ type, record }) => linksOf(type, record).map(({ id }) => id))
    .filter((id) => !comingIds.has(id));
  const found = await sql.all(`SELECT value FROM ${JSON_LIST} WHERE value NOT IN (SELECT id FROM records)`, [
    JSON.stringify(ids),
  ]);
  return found.map(({ value }) => value);
}

export const withoutLinksTo = (ids, { type, record, ...was }) => ({
  ...was,
  type,
  record: mapLinks(type, record, (id) => (ids.includes(id) ? null : id)),
});

export async function withoutMissingLinks(sql, changes) {
  const missing = await missingLinksOf(sql, changes);
  return changes.map((change) => withoutLinksTo(missing, change));
}

/** Puts back in the queue each Save whose links have come. Gives whether there were any. */
export async function releaseAwaiting(sql, { outbox, replica }) {
  let hasReleased = false;
  for (const save of outbox.saves.get().filter(({ problem }) => problem?.kind === AWAITING.kind)) {
    if ((await missingLinksOf(sql, save.changes)).length > 0) continue;
    await outbox.update({ ...save, problem: undefined });
    hasReleased = true;
  }
  if (hasReleased) await replica.refresh(sql);
  return hasReleased;
}
