import { declarationOf, invalid, Ledger, LIMITS, RuleError } from '@household-budget/entities';
import { v4 as newId } from 'uuid';
import { endpoints } from '../api/endpoints.js';
import { observable } from '../observable.js';
import { layOver, publishedRows, rehearse } from '../storage/overlay.js';
import { keepUnsentPhoto, readPhoto } from '../storage/photos.js';
import { sourceOf } from '../storage/records.js';
import { withoutOldLinks } from '../sync/carryOver.js';
import { withoutMissingLinks } from '../sync/missingLinks.js';

// Android cannot read back an AsyncStorage value above 2 MB, and encryption doubles the size.
const MAX_SAVE_BYTES = 900_000;

const conflict = (message) => new RuleError(409, 'stale', message);

const changedElsewhere = () => conflict('This was changed or deleted on another phone. Open it again.');

const bytesOf = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Changes that do not depend on each other, in lists that each fit one Save. */
export function splitIntoSaves(changes) {
  if (changes.length === 0) return [];
  if (changes.length === 1 || fitsOneSave(changes)) return [changes];
  const half = Math.ceil(changes.length / 2);
  return [changes.slice(0, half), changes.slice(half)].flatMap(splitIntoSaves);
}

const fitsOneSave = (changes) =>
  changes.length <= LIMITS.changesPerPush && bytesOf(changes) <= MAX_SAVE_BYTES;

/** A Save from before a record was hidden must not show it again. */
function refusePublishing(ledger, results) {
  const revealsRecord = publishedRows(ledger).some(({ record }) => ledger.before.row(record.id));
  if (revealsRecord || results.some(({ status }) => status === 'stale')) {
    throw conflict('This has been hidden or deleted since. Open it and make the change there.');
  }
}

function refuseOversized(changes, photo) {
  if (!fitsOneSave(changes)) {
    throw invalid(undefined, 'This is too much for one Save. Save it in smaller parts.');
  }
  if (photo?.bytes?.length > LIMITS.bytesPerPhoto) throw invalid('photo', 'A photo can be at most 10 MB.');
}

function writableFields({ type, record }) {
  if (record.deleted) return { deleted: true };
  return Object.fromEntries(declarationOf(type).fieldList.map(([field]) => [field, record[field]]));
}

export function createWrites({ api, connection, outbox, replica, syncer, now }) {
  const saved = observable(null);
  // The server forgets nothing, but this phone forgets a deleted record, and Undo must be later than it.
  const deletionTimes = new Map();

  function stamp({ type, record, ...was }, current) {
    const lastTime = Date.parse(current?.updatedAt) || deletionTimes.get(record.id) || 0;
    const time = Math.max(now() + (replica.notes().clockOffset ?? 0), lastTime + 1);
    if (record.deleted) deletionTimes.set(record.id, time);
    return {
      type,
      record: { id: record.id, ...writableFields({ type, record }), updatedAt: new Date(time).toISOString() },
      accountIdWas: current?.accountId,
      ...was,
    };
  }

  /** Stamps the changes and runs the rules over them, which throws what the server would answer. */
  async function draft(sql, changes) {
    const me = await replica.findMe(sql);
    if (!me) throw conflict('Your household is still loading. Try again in a moment.');
    const ledger = new Ledger(sourceOf(sql));
    await ledger.load(changes.map(({ record }) => record.id));
    const stamped = changes.map((change) => stamp(change, ledger.find(change.record.id)));
    return {
      householdId: me.householdId,
      changes: stamped,
      ledger,
      ...(await rehearse(ledger, stamped, me)),
    };
  }

  /**
   * Checks, queues and shows a list of `{ type, record }` as one Save. `label` names it under "Not saved".
   * `photo` is `{ entryId, bytes, mimeType }`, or only `{ entryId }` to remove one. `mayLose` is for a
   * Save that another phone may rightly make first, such as paying a bill. `check(ledger, results)` may
   * throw at what the Save would do.
   */
  async function save(inputs, { label, photo, mayLose, check }) {
    refuseOversized(inputs, photo);
    await connection.use(async (sql) => {
      const { householdId, changes, results, rows, ledger } = await draft(sql, inputs);
      check?.(ledger, results);
      if (!mayLose && results.some(({ status }) => status === 'stale')) throw changedElsewhere();

      const item = {
        id: newId(),
        householdId,
        label,
        savedAt: new Date(now()).toISOString(),
        changes,
        mayLose,
      };
      if (photo) item.photo = { entryId: photo.entryId, mimeType: photo.mimeType };
      try {
        if (photo?.bytes) await keepUnsentPhoto(sql, item.id, photo.entryId, photo.bytes);
        await replica.commit(sql, [...outbox.waiting(), item], async () => {
          await layOver(sql, rows);
          // Last, since a sync may send it from here on.
          await outbox.add(item);
          return rows.map(({ type }) => type);
        });
      } catch (cause) {
        await replica.discard(sql, item).catch(() => {});
        // One that could not be taken back will be sent, so asking for it again would make two.
        if (outbox.waiting().some(({ id }) => id === item.id)) return;
        throw new Error('This phone could not store the Save. Free some space and try again.', { cause });
      }
    });
    saved.set(label);
  }

  /** Sends all that is waiting, or throws why it could not. */
  async function flush() {
    const { phase, message } = await syncer.sync();
    if (phase !== 'synced') throw new Error(message);
  }

  /** For a change of visibility, which shows only once the server agrees. */
  async function saveOnline(inputs) {
    await flush();
    const { householdId, changes } = await connection.use((sql) => draft(sql, inputs));
    const { results } = await api.post(endpoints.sync, { householdId, changes });
    await syncer.sync();
    if (results.some(({ status }) => status === 'stale')) throw changedElsewhere();
  }

  const discard = (item) => connection.use((sql) => replica.discard(sql, item));

  /** Makes a Save under "Not saved" again, as of now. */
  async function retry(item) {
    const mend = { otherHousehold: withoutOldLinks, awaiting: withoutMissingLinks }[item.problem.kind];
    const changes = mend ? await connection.use((sql) => mend(sql, item.changes)) : item.changes;
    const photo = item.photo && {
      ...item.photo,
      bytes: await connection.use((sql) => readPhoto(sql, item.id)),
    };
    await save(changes, { label: item.label, photo, check: refusePublishing });
    await discard(item);
  }

  return { saved, save, saveOnline, flush, retry, discard };
}
