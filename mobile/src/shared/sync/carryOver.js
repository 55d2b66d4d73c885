// Saves that were still queued when their person left a household, or was removed from it.
import { Ledger, linksOf, mapLinks, RuleError } from '@household-budget/entities';
import { publishedRows, rehearse } from '../storage/overlay.js';
import { sourceOf } from '../storage/records.js';

const LEFT_BEHIND = {
  kind: 'otherHousehold',
  message: 'This was saved in a household that you are no longer in. Trying again adds it to this one.',
};

/** The changes without the old household's members, and entries without categories that this one lacks. */
export async function withoutOldLinks(sql, changes) {
  const ledger = new Ledger(sourceOf(sql));
  await ledger.load(changes.flatMap(({ type, record }) => linksOf(type, record).map(({ id }) => id)));
  return changes.map(({ type, record, ...was }) => {
    const isOld = (id, link) =>
      link.type === 'member' || (type === 'entry' && link.type === 'category' && !ledger.row(id));
    return { ...was, type, record: mapLinks(type, record, (id, link) => (isOld(id, link) ? null : id)) };
  });
}

/** Whether the changes fit the new household, and show nobody there anything. */
async function isOwnBusiness(sql, changes, me) {
  const ledger = new Ledger(sourceOf(sql));
  try {
    await rehearse(ledger, changes, me);
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
  return changes.every(({ record }) => ledger.row(record.id)) && publishedRows(ledger).length === 0;
}

/**
 * Saves on the person's own accounts follow them, and keep their place in the queue. Any other waits
 * under "Not saved". Gives whether there were any.
 */
export const carryOver = ({ connection, outbox, replica }) =>
  connection.use(async (sql) => {
    const me = outbox.waiting().length > 0 && (await replica.findMe(sql));
    const strays = me ? outbox.waiting().filter(({ householdId }) => householdId !== me.householdId) : [];
    for (const save of strays) {
      const changes = await withoutOldLinks(sql, save.changes);
      if (await isOwnBusiness(sql, changes, me)) {
        await outbox.update({ ...save, householdId: me.householdId, changes });
        await replica.refresh(sql);
      } else await outbox.update({ ...save, problem: LEFT_BEHIND });
    }
    return strays.length > 0;
  });
