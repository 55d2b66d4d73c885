import { hideableLinksOf } from '#entities';
import { compiledOnce } from '../db/compiledOnce.js';
import { inChunks, upsert } from '../db/queries.js';

const SCAN_BATCH = 2000;

const selectRows = (db) => db.selectFrom('records').select(['key', 'data']);

const readByIds = compiledOnce((db, householdId, ids) =>
  selectRows(db).where('householdId', '=', householdId).where('id', 'in', ids),
);

const readByKeys = compiledOnce((db, keys) => selectRows(db).where('key', 'in', keys));

const writeRows = compiledOnce((db, rows) =>
  upsert(db, 'records', rows, ['householdId', 'id'], ['type', 'data']).returning(['id', 'key']),
);

const addLinks = compiledOnce((db, links) => db.insertInto('links').values(links));

const dropLinks = compiledOnce((db, keys) => db.deleteFrom('links').where('recordKey', 'in', keys));

const targetsOf = (row) =>
  row ? [...new Set(hideableLinksOf(row.type, row.record).map(({ id }) => id))] : [];

/** One household's rows in the database, and the source of a Ledger. */
export class RecordStore {
  #db;
  #householdId;
  #keys = new Map();
  #linkingRows = new Map();

  constructor(db, householdId) {
    this.#db = db;
    this.#householdId = householdId;
  }

  /** The database's own key for a row that this store has read or saved. */
  keyOf = (id) => this.#keys.get(id);

  /** Turns a `{ key, data }` from the records table into a row. */
  parse = ({ key, data }) => {
    const row = JSON.parse(data);
    this.#keys.set(row.record.id, key);
    return row;
  };

  #select = () => selectRows(this.#db).where('householdId', '=', this.#householdId);

  async byIds(ids) {
    return (await inChunks(ids, (chunk) => readByIds(this.#db, this.#householdId, chunk))).map(this.parse);
  }

  /** Hiding an account or leaving asks for its whole history several times over, so rows are read once. */
  async linkingTo(ids) {
    const links = await inChunks(ids, (chunk) =>
      this.#db
        .selectFrom('links')
        .select('recordKey')
        .where('householdId', '=', this.#householdId)
        .where('targetId', 'in', chunk)
        .execute(),
    );
    const keys = [...new Set(links.map(({ recordKey }) => recordKey))].sort((a, b) => a - b);
    const unread = await inChunks(
      keys.filter((key) => !this.#linkingRows.has(key)),
      (chunk) => readByKeys(this.#db, chunk),
    );
    for (const found of unread) this.#linkingRows.set(found.key, this.parse(found));
    return keys.map((key) => this.#linkingRows.get(key));
  }

  async ofType(type) {
    return (await this.#select().where('type', '=', type).orderBy('key').execute()).map(this.parse);
  }

  /** The rows of one type, oldest first, a batch at a time. */
  async *scan(type) {
    for (let after = 0; ;) {
      const query = this.#select().where('type', '=', type).where('key', '>', after);
      const batch = await query.orderBy('key').limit(SCAN_BATCH).execute();
      if (batch.length > 0) yield batch.map(this.parse);
      if (batch.length < SCAN_BATCH) return;
      after = batch.at(-1).key;
    }
  }

  /** Stores rows and indexes their links. `storedRow(id)` gives the row that each replaces, if any. */
  async save(rows, storedRow) {
    const householdId = this.#householdId;
    const saved = await inChunks(rows, (chunk) => {
      const values = chunk.map((row) => ({
        householdId,
        id: row.record.id,
        type: row.type,
        data: JSON.stringify(row),
      }));
      return writeRows(this.#db, values);
    });
    for (const { id, key } of saved) this.#keys.set(id, key);
    this.#linkingRows.clear();

    const relinkedKeys = [];
    const links = [];
    for (const row of rows) {
      const recordKey = this.keyOf(row.record.id);
      const [before, after] = [targetsOf(storedRow(row.record.id)), targetsOf(row)];
      if (String(before) === String(after)) continue;
      if (before.length > 0) relinkedKeys.push(recordKey);
      for (const targetId of after) links.push({ recordKey, targetId, householdId });
    }
    await inChunks(relinkedKeys, (keys) => dropLinks(this.#db, keys));
    await inChunks(links, (chunk) => addLinks(this.#db, chunk));
  }

  /** Removes rows that have no links, unless the feed of one of `memberIds` has a removal to report. */
  async purge(ids, memberIds) {
    const inFeeds = (eb) =>
      eb
        .selectFrom('feed')
        .select('seq')
        .where('memberId', 'in', memberIds)
        .whereRef('recordKey', '=', 'records.key');
    await inChunks(ids.map(this.keyOf), (keys) =>
      this.#db
        .deleteFrom('records')
        .where('key', 'in', keys)
        .where((eb) => eb.not(eb.exists(inFeeds(eb))))
        .execute(),
    );
  }

  async destroy() {
    const keys = this.#select().clearSelect().select('key');
    await this.#db.deleteFrom('photos').where('recordKey', 'in', keys).execute();
    for (const table of ['links', 'records']) {
      await this.#db.deleteFrom(table).where('householdId', '=', this.#householdId).execute();
    }
  }
}
