// A backup may show what its owner has hidden since. These hide it again, and keep more from joining it.
import { isNarrower, Ledger, linksOf } from '@household-budget/entities';
import { readFormer, readRevived } from '../storage/former.js';
import { sourceOf } from '../storage/records.js';
import { missingLinksOf, withoutLinksTo } from './missingLinks.js';

const STILL_SHOWN = {
  kind: 'refused',
  message:
    'Since the server was restored, others would see this. Hide its account or list before you try again.',
};

export const deletionOf = ({ type, record: { id }, deletedAt }) => ({
  type,
  record: { id, updatedAt: deletedAt, deleted: true },
});

/** Hiding cannot wait for what a record links to. A moment early, it leaves the whole record to be sent back. */
async function movingNow(sql, change) {
  const missing = await missingLinksOf(sql, [change], new Set([change.record.accountId]));
  if (missing.length === 0) return change;
  const updatedAt = new Date(Date.parse(change.record.updatedAt) - 1).toISOString();
  return withoutLinksTo(missing, { ...change, record: { ...change.record, updatedAt } });
}

/** Lists of changes that hide again what the person had hidden, and the backup shows. Each ends with that record. */
export async function readNarrowings(sql) {
  const [formerRows, revived] = [await readFormer(sql), await readRevived(sql)];
  const formerById = new Map(formerRows.map((row) => [row.record.id, row]));
  const narrowings = [];
  for (const { type, record, held } of formerRows.filter((row) => row.held)) {
    if (isNarrower(record.visibility, held.visibility)) {
      // At the backup's own time only the narrowing is taken, and the rest is offered with all else.
      const narrowed = held.type === 'joint' ? record : { ...held, visibility: record.visibility };
      // What others had recorded on an account was deleted so that it could be hidden.
      const inTheWay = revived.filter(
        (row) => row.record.accountId === record.id && row.record.createdBy !== record.ownerMemberId,
      );
      narrowings.push([...inTheWay.map(deletionOf), { type, record: narrowed }]);
    } else if (record.accountId !== held.accountId && record.updatedAt > held.updatedAt) {
      const account = formerById.get(record.accountId)?.record;
      if (isNarrower(account?.visibility, 'shared'))
        narrowings.push([{ type: 'account', record: account }, await movingNow(sql, { type, record })]);
    }
  }
  return narrowings;
}

/** Gives a function that holds back a Save which rests, however indirectly, on something that is still shown. */
export async function holdingBack(sql) {
  const shownIds = (await readNarrowings(sql)).map((changes) => changes.at(-1).record.id);
  return async (save) => {
    if (shownIds.length === 0) return save;
    const written = save.changes.filter(({ record }) => !record.deleted);
    const links = written.flatMap(({ type, record }) => linksOf(type, record).map(({ id }) => id));
    const ledger = new Ledger(sourceOf(sql));
    await ledger.load(save.photo ? [...links, save.photo.entryId] : links);
    const isShown = (id) => ledger.row(id) || written.some(({ record }) => record.id === id);
    return shownIds.some(isShown) ? { ...save, problem: STILL_SHOWN } : save;
  };
}
