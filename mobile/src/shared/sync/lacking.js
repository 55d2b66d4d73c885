// What a restored server lacks of this person's work, as the parts of Saves that would put it back.
import { DECLARATIONS, declarationOf, isNarrower, isOneSided, linksOf } from '@household-budget/entities';
import { readFormer, readRevived } from '../storage/former.js';
import { confirmedRecord } from '../storage/records.js';
import { deletionOf } from './narrowings.js';

const TYPES = DECLARATIONS.map(({ type }) => type);

const SHARE_AGAIN = {
  kind: 'refused',
  message: 'The backup has this hidden, so it stays hidden. Open it and share it again.',
};

/** After the types that it needs, and after those of its own type that it links to. */
const rankOf = ({ type, record }) =>
  2 * TYPES.indexOf(type) + linksOf(type, record).some((link) => link.type === type);

/** Payments and moves go before the edits that followed them. A loan or a bill can go only after those edits. */
const goesFirst = ({ type }) => type === 'entry' || Boolean(declarationOf(type).livesIn);

/**
 * Only its author makes a record again. They may have hidden it since this phone last heard, and
 * whoever makes it owns it. Another's edit waits until it is back.
 */
const isOursToSend = ({ type, record, held }, me) =>
  (held || record.createdBy === me?.id) && !(type === 'entry' && isOneSided(record));

/** Sharing is never replayed: the person may have hidden it again on another device. */
async function wouldShare(sql, { record, held }, writes) {
  if (!held) return false;
  if (record.accountId === held.accountId) return isNarrower(held.visibility, record.visibility);
  const isHidden = async (id) => {
    const account =
      (await confirmedRecord(sql, id)) ?? writes.find((write) => write.record.id === id)?.record;
    return isNarrower(account?.visibility, 'shared');
  };
  return Boolean(record.accountId) && (await isHidden(held.accountId)) && !(await isHidden(record.accountId));
}

/**
 * In the order to send them, `{ verb, record, change, photo?, problem? }`. Each is as it was written, so
 * that anything written since wins. A `photo` is `{ path }` to send, with a null path to remove one.
 */
export async function readLacking(sql, me) {
  const writes = (await readFormer(sql))
    .filter((row) => isOursToSend(row, me))
    .sort((a, b) => rankOf(a) - rankOf(b));
  const revived = await readRevived(sql);
  const puts = [];
  for (const write of writes) {
    const { type, record, held } = write;
    const path = record.attachmentPath ?? null;
    puts.push({
      verb: 'Send back',
      record,
      change: { type, record },
      ...(path !== (held?.attachmentPath ?? null) && { photo: { path } }),
      ...((await wouldShare(sql, write, writes)) && { problem: SHARE_AGAIN }),
    });
  }
  const deleting = (row) => ({ verb: 'Delete', record: row.record, change: deletionOf(row) });
  return [
    ...revived.filter(goesFirst).map(deleting),
    ...puts,
    ...revived.filter((row) => !goesFirst(row)).map(deleting),
  ];
}
