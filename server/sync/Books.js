import { changedViews, DECLARATIONS, Ledger, sees, viewOf } from '#entities';
import { compiledOnce } from '../db/compiledOnce.js';
import { appendToFeeds } from './feed.js';
import { RecordStore } from './RecordStore.js';

const takeTurn = compiledOnce((db, id) =>
  db
    .updateTable('households')
    .set((eb) => ({ turn: eb('turn', '+', 1) }))
    .where('id', '=', id),
);

const readMembers = compiledOnce((db, id) =>
  db
    .selectFrom('records')
    .select(['key', 'data'])
    .where('householdId', '=', id)
    .where('id', 'in', db.selectFrom('memberships').select('memberId').where('householdId', '=', id)),
);

/** The `household` and `member` records of a caller, or nulls. */
export async function readMembership(db, { householdId, memberId }) {
  const ledger = new Ledger(new RecordStore(db, householdId));
  if (householdId) await ledger.load([householdId, memberId]);
  const view = (id) => viewOf(ledger.row(id), { id: memberId }, ledger);
  return { household: view(householdId), member: view(memberId) };
}

/**
 * One household, locked for the length of a transaction. Change its `ledger`, then `save()`.
 * `members` are the records of its current members, as they are now that it is our turn.
 */
export class Books {
  #work;

  constructor(work, id) {
    this.#work = work;
    this.id = id;
    this.store = new RecordStore(work.trx, id);
    this.ledger = new Ledger(this.store);
    this.members = [];
  }

  /** Waits for the household's other writers. One that was deleted meanwhile has no members. */
  static async open(work, id) {
    const { trx } = work;
    await takeTurn(trx, id);
    const found = await readMembers(trx, id);
    const books = new Books(work, id);
    const rows = found.map(books.store.parse);
    await books.ledger.include(rows);
    books.members = rows.map(({ record }) => record);
    return books;
  }

  static async create(work, household) {
    await work.trx.insertInto('households').values({ id: household.id, turn: 0 }).execute();
    const books = new Books(work, household.id);
    books.ledger.put({ type: 'household', record: household });
    return books;
  }

  async household() {
    await this.ledger.load([this.id]);
    return this.ledger.find(this.id);
  }

  /** Stores the ledger's changes, once, and tells each member whose view they change. */
  async save() {
    const { ledger, store, members } = this;
    const rows = ledger.changedRows();
    const changes = await changedViews(ledger, members);
    await store.save(rows, ledger.before.row);
    await appendToFeeds(this.#work.trx, changes, this);
    for (const [memberId, ids] of changes) this.#work.announce(ledger.find(memberId).userId, ids);
  }

  /** Makes someone whose record is saved a current member, with a feed of all that they get. */
  async admit(member) {
    const { trx, announce } = this.#work;
    const { store } = this;
    const membership = { memberId: member.id, userId: member.userId, householdId: this.id, seq: 0 };
    await trx.insertInto('memberships').values(membership).execute();
    for (const { type } of DECLARATIONS) {
      for await (const rows of store.scan(type)) {
        const ledger = new Ledger(store);
        await ledger.include(rows);
        const ids = rows.filter((row) => sees(row, member, ledger)).map(({ record }) => record.id);
        await appendToFeeds(trx, new Map([[member.id, ids]]), { ledger, store });
      }
    }
    this.members.push(member);
    announce(member.userId, [this.id]);
  }

  async dismiss(member) {
    for (const table of ['feed', 'memberships']) {
      await this.#work.trx.deleteFrom(table).where('memberId', '=', member.id).execute();
    }
    this.members = this.members.filter(({ id }) => id !== member.id);
  }

  /** Deletes the household. Its members must have been dismissed. */
  async destroy() {
    await this.store.destroy();
    await this.#work.trx.deleteFrom('households').where('id', '=', this.id).execute();
  }
}
