// What a phone does once its server has been restored from a backup.
import { v4 as newId } from 'uuid';
import { endpoints } from '../api/endpoints.js';
import { observable } from '../observable.js';
import { dropFormer, dropFormerOnServer, readFormer, readRevived } from '../storage/former.js';
import { keepUnsentPhoto, readPhoto } from '../storage/photos.js';
import { readLacking } from './lacking.js';
import { AWAITING, missingLinksOf, releaseAwaiting } from './missingLinks.js';
import { holdingBack, readNarrowings } from './narrowings.js';
import { isRefusal } from './push.js';

const nameOf = ({ name, shop, counterparty, amount, currency = '' }) =>
  name ?? shop ?? counterparty ?? `${amount} ${currency}`.trim();

/** The Save with its entry's photo, or with the removal of the one that the backup has. */
async function withPhoto(sql, save, entryId, { path }) {
  if (!path) return { ...save, photo: { entryId } };
  const bytes = await readPhoto(sql, path);
  if (!bytes) return save;
  await keepUnsentPhoto(sql, save.id, entryId, bytes);
  // The server tells an image's type by its bytes.
  return { ...save, photo: { entryId, mimeType: 'application/octet-stream' } };
}

/** `lacking` counts this person's changes that the backup lacks, until they send or dismiss them. */
export async function createRestoration({ api, connection, outbox, replica, now }) {
  const lacking = observable(0);

  /** Whether a restore has been seen, and all that it showed is hidden again or held back. */
  const isSettled = () => replica.notes().hasNarrowed && !replica.notes().formerMemberId;

  /** Done after every pull, since what others send back changes what is lacking. */
  async function recount(sql) {
    await dropFormerOnServer(sql);
    lacking.set((await readLacking(sql, await replica.findMe(sql))).length);
  }

  function saveOf({ householdId }, changes, verb, record) {
    const savedAt = new Date(now()).toISOString();
    return { id: newId(), householdId, label: `${verb} ${nameOf(record)}`, savedAt, changes, mayLose: true };
  }

  async function narrow(me, changes) {
    const save = saveOf(me, changes, 'Hide', changes.at(-1).record);
    try {
      await api.post(endpoints.sync, { householdId: save.householdId, changes });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const message = `The server was restored from a backup, and others can see this again. ${error.message}`;
      await outbox.add({ ...save, problem: { kind: 'refused', message } });
    }
  }

  async function holdBackQueue(sql) {
    const holdBack = await holdingBack(sql);
    for (const save of outbox.waiting()) {
      const held = await holdBack(save);
      if (held.problem) await outbox.update(held);
    }
    await replica.refresh(sql);
  }

  async function dropAll(sql) {
    await dropFormer(sql, [...(await readFormer(sql)), ...(await readRevived(sql))]);
    lacking.set(0);
  }

  async function queueLacking(sql) {
    // An offer that is still on screen must not be taken up while another download is under way.
    if (!isSettled()) return;
    const me = await replica.findMe(sql);
    const parts = await readLacking(sql, me);
    const holdBack = await holdingBack(sql);
    const queuedIds = new Set();
    for (const { verb, record, change, photo, problem } of parts) {
      const isEarly = (await missingLinksOf(sql, [change], queuedIds)).length > 0;
      const plain = {
        ...saveOf(me, [change], verb, record),
        problem: problem ?? (isEarly ? AWAITING : undefined),
      };
      const save = await holdBack(photo ? await withPhoto(sql, plain, record.id, photo) : plain);
      await outbox.add(save);
      if (!save.problem) queuedIds.add(record.id);
    }
    await replica.refresh(sql);
    await dropFormer(sql, parts);
    lacking.set(0);
  }

  if (isSettled()) await connection.use(recount);

  return {
    lacking,
    dismiss: () => connection.use(dropAll),
    queueLacking: () => connection.use(queueLacking),

    /** Call after each whole pull. Gives whether another must follow. */
    async reconcile() {
      const { formerMemberId, hasNarrowed } = replica.notes();
      if (isSettled()) await connection.use(recount);
      if (!formerMemberId)
        return isSettled() && connection.use((sql) => releaseAwaiting(sql, { outbox, replica }));
      const me = await connection.use(replica.findMe);
      // Someone who is another member now has moved, and nothing was restored.
      const hasMoved = me?.id !== formerMemberId;
      if (hasMoved || hasNarrowed) {
        await connection.use(async (sql) => {
          await (hasMoved ? dropAll : holdBackQueue)(sql);
          await replica.note(sql, { formerMemberId: null });
        });
      } else {
        for (const changes of await connection.use(readNarrowings)) await narrow(me, changes);
        await connection.use((sql) => replica.note(sql, { hasNarrowed: true }));
      }
      return true;
    },
  };
}
