import { DECLARATIONS } from '@household-budget/entities';
import { observable } from '../observable.js';
import { keepFormer } from './former.js';
import { liftOff, replay } from './overlay.js';
import { forgetPhoto, prunePhotos } from './photos.js';
import { replaceRows, sourceOf } from './records.js';
import { forgetHousehold, prepare, readNotes, writeNotes } from './schema.js';

const ALL_TYPES = DECLARATIONS.map(({ type }) => type);

const fingerprintOf = (saves) => `${saves.length} ${saves[0]?.id} ${saves.at(-1)?.id}`;

/**
 * The phone's copy of the household, kept equal to the server's records plus the outbox. `changed`
 * announces the types of record that each write touched.
 */
export async function openReplica({ connection, outbox, userId }) {
  const changed = observable(new Set());
  let notes;

  const isMe = (member) => member.userId === userId && !member.leftAt;

  async function findMe(sql) {
    const members = await sourceOf(sql).ofType('member');
    return members.map(({ record }) => record).find(isMe);
  }

  /** Runs `work` in a transaction that leaves the database showing `saves`. It gives the types touched. */
  async function commit(sql, saves, work) {
    let types;
    await sql.transaction(async () => {
      types = await work();
      await writeNotes(sql, { appliedSaves: fingerprintOf(saves) });
    });
    if (types.length > 0) changed.set(new Set(types));
  }

  /** Runs `work` on the server's records alone, then applies the Saves that are not in `settled`. */
  async function rebase(sql, work, settled = []) {
    const saves = outbox.waiting().filter(({ id }) => !settled.some((save) => save.id === id));
    await commit(sql, saves, async () => {
      const lifted = await liftOff(sql);
      const written = await work();
      const me = saves.length > 0 && (await findMe(sql));
      const ours = saves.filter(({ householdId }) => householdId === me?.householdId);
      return lifted.concat(written, await replay(sql, ours, me));
    });
    notes = await readNotes(sql);
  }

  async function storePage(sql, { changes, cursor, more, clockOffset }) {
    const rows = changes.filter(({ removed }) => !removed);
    const ids = changes.map(({ id }) => id);
    await replaceRows(sql, ids, rows);
    await prunePhotos(sql);
    await writeNotes(sql, { cursor, clockOffset, isComplete: Boolean(notes.isComplete) || !more });
    return changes.map(({ type }) => type);
  }

  async function discard(sql, save) {
    await outbox.remove(save.id);
    if (save.photo) await forgetPhoto(sql, save.id);
  }

  const refresh = (sql, settled) => rebase(sql, async () => [], settled);

  async function forget(sql) {
    const me = await findMe(sql);
    if (me) await keepFormer(sql, me);
    await forgetHousehold(sql);
    return ALL_TYPES;
  }

  async function open(sql) {
    notes = await prepare(sql, userId);
    // The phone may have been killed between writing the outbox and writing the database.
    if (notes.appliedSaves !== fingerprintOf(outbox.waiting())) await refresh(sql);
  }
  await connection.use(open);

  return {
    changed,
    isMe,
    findMe,
    commit,
    discard,
    notes: () => notes,

    /** Stores a pulled page. `settled` are the Saves that the server's records now include. */
    receive: (page, settled) =>
      connection.use(async (sql) => {
        if (page.since !== notes.cursor) throw new Error('This phone’s copy is being downloaded again.');
        await rebase(sql, () => storePage(sql, page), settled);
        for (const save of settled) await (save.problem ? outbox.update(save) : discard(sql, save));
      }),

    /** Takes a Save out of the queue, undoes it here, and keeps it with its reason. */
    setAside: (save, problem) =>
      connection.use(async (sql) => {
        await refresh(sql, [save]);
        await outbox.update({ ...save, problem });
      }),

    /** Shows the queue again, after Saves in it were rewritten. */
    refresh,

    async note(sql, values) {
      await writeNotes(sql, values);
      notes = await readNotes(sql);
    },

    forget: () => connection.use((sql) => rebase(sql, () => forget(sql))),

    /** Starts again on the empty database that has replaced a damaged one. */
    async reopen(sql) {
      await open(sql);
      changed.set(new Set(ALL_TYPES));
    },
  };
}
