import { Ledger, mayChange, mayDelete } from '@household-budget/entities';
import { endpoints } from '../api/endpoints.js';
import { cachePhoto, readPhoto } from '../storage/photos.js';
import { sourceOf } from '../storage/records.js';

const isLive = (row) => !row.deleted;
const recordOf = (row) => row.record;

/** Nearly every query asks for the same few lists, and each read is a trip to another thread. */
function rememberedUntilChanged(read, changed) {
  const lists = new Map();
  changed.subscribe((types) => types.forEach((type) => lists.delete(type)));
  return async (type) => {
    if (!lists.has(type)) lists.set(type, read(type));
    try {
      return [...(await lists.get(type))];
    } catch (error) {
      lists.delete(type);
      throw error;
    }
  };
}

export function createReads({ api, connection, outbox, replica }) {
  const liveRows = async (read) => (await connection.read((sql) => read(sourceOf(sql)))).filter(isLive);
  const select = (text, params) => connection.read((sql) => sql.all(text, params));

  /** In the order asked for, leaving out those that this reader does not have. */
  async function getMany(ids) {
    if (ids.length === 0) return [];
    const records = (await liveRows((source) => source.byIds(ids))).map(recordOf);
    const byId = new Map(records.map((record) => [record.id, record]));
    return ids.map((id) => byId.get(id)).filter(Boolean);
  }

  /** A Ledger that holds these records and their links, for the rules that need `find`. */
  const ledgerOf = (ids) =>
    connection.read(async (sql) => {
      const ledger = new Ledger(sourceOf(sql));
      await ledger.load(ids);
      return ledger;
    });

  const readAll = async (type) => (await liveRows((source) => source.ofType(type))).map(recordOf);
  const all = rememberedUntilChanged(readAll, replica.changed);
  const me = async () => (await all('member')).find(replica.isMe);

  return {
    select,
    getMany,
    ledgerOf,
    me,
    get: async (id) => (await getMany([id]))[0] ?? null,

    /** Every record of a type. Entries are too many for this: select them from the index tables. */
    all,

    /** The records of `type` that link to any of `ids`, which cannot be accounts. */
    linkedTo: async (ids, type) =>
      (await liveRows((source) => source.linkingTo(ids))).filter((row) => row.type === type).map(recordOf),

    async permissionsOf(id) {
      const [ledger, reader] = await Promise.all([ledgerOf([id]), me()]);
      const row = ledger.row(id);
      const ask = (rule) => Boolean(row && reader && rule(row.type, row.record, reader, ledger.find));
      return { mayChange: ask(mayChange), mayDelete: ask(mayDelete) };
    },

    /** The bytes of an entry's photo, sent or not, or null. */
    async photoOf(entry) {
      const unsent = outbox.waiting().filter(({ photo }) => photo?.entryId === entry.id);
      const key = unsent.at(-1)?.id ?? entry.attachmentPath;
      if (!key) return null;
      const kept = await connection.read((sql) => readPhoto(sql, key));
      if (kept || unsent.length > 0) return kept;
      const bytes = new Uint8Array(
        await api.get(endpoints.attachment(entry.id), { responseType: 'arraybuffer' }),
      );
      await connection.use((sql) => cachePhoto(sql, entry, bytes));
      return bytes;
    },
  };
}
