import { hideableLinksOf, linksOf } from '../records/links.js';

/**
 * The rows that one piece of work reads and changes, so that the rules can look links up without
 * waiting. Nothing is stored until the caller writes `changedRows()`.
 *
 * `source` reads one household's rows: `{ byIds(ids), linkingTo(ids), ofType(type) }`.
 */
export class Ledger {
  #source;
  #stored = new Map();
  #changed = new Map();
  #changedLinksTo = new Map();

  constructor(source) {
    this.#source = source;
  }

  row = (id) => this.#changed.get(id) ?? this.#stored.get(id);

  /** The record with this id, deleted or not. */
  find = (id) => this.row(id)?.record;

  /** The same two look-ups, as things stood before any change. */
  before = { row: (id) => this.#stored.get(id), find: (id) => this.#stored.get(id)?.record };

  /** Loads rows, and all that they link to. */
  async load(ids) {
    const missing = [...new Set(ids)].filter((id) => !this.#stored.has(id));
    if (missing.length === 0) return;
    const rows = await this.#source.byIds(missing);
    for (const id of missing) this.#stored.set(id, undefined);
    await this.include(rows);
  }

  /** Takes in rows that the caller has read already, and loads all that they link to. */
  async include(rows) {
    const fresh = rows.filter(({ record }) => !this.#stored.get(record.id));
    for (const row of fresh) this.#stored.set(row.record.id, row);
    await this.load(fresh.flatMap(({ type, record }) => linksOf(type, record).map(({ id }) => id)));
  }

  /** The rows, deleted ones too, with a hideable link to any of `ids`. */
  async linkingTo(ids) {
    const changedIds = ids.flatMap((id) => [...(this.#changedLinksTo.get(id) ?? [])]);
    const targets = new Set(ids);
    const candidates = await this.#withChanges(await this.#source.linkingTo(ids), changedIds);
    return candidates.filter(({ type, record }) =>
      hideableLinksOf(type, record).some(({ id }) => targets.has(id)),
    );
  }

  /** The rows of one type: only the live ones, unless `withDeleted`. */
  async ofType(type, { withDeleted = false } = {}) {
    const rows = await this.#withChanges(await this.#source.ofType(type), this.#changed.keys());
    return rows.filter((row) => row.type === type && (withDeleted || !row.deleted));
  }

  async #withChanges(storedRows, changedIds) {
    await this.include(storedRows);
    return [...new Set([...storedRows.map(({ record }) => record.id), ...changedIds])].map(this.row);
  }

  /** Replaces a loaded row, or adds a new one. */
  put(row) {
    this.#changed.set(row.record.id, row);
    for (const { id } of hideableLinksOf(row.type, row.record)) {
      if (!this.#changedLinksTo.has(id)) this.#changedLinksTo.set(id, new Set());
      this.#changedLinksTo.get(id).add(row.record.id);
    }
  }

  changedRows() {
    return [...this.#changed.values()];
  }
}
