import { setImmediate } from 'node:timers/promises';
import { Ledger, viewOf } from '#entities';
import { compiledOnce } from '../db/compiledOnce.js';
import { inSnapshot, selectSetting } from '../db/queries.js';
import { cursorReset, readCursor, writeCursor } from './cursor.js';
import { readNewer, readOlder, SECTIONS } from './feed.js';
import { RecordStore } from './RecordStore.js';

// Between this many records other requests get their turn, so a busy server slows a download rather than them.
const SLICE = 10;

const readFeed = compiledOnce((db, memberId) =>
  db
    .selectFrom('memberships')
    .select(['memberId', 'seq', selectSetting(db, 'epoch').as('epoch')])
    .where('memberId', '=', memberId),
);

/** Throws `cursor_reset` unless a pull could go on from `since`. */
export async function checkCursor(db, memberId, since) {
  const [feed] = await readFeed(db, memberId);
  readCursor(feed, since);
}

async function catchUp(db, feed, { seq }, limit) {
  const lines = seq < feed.seq ? await readNewer(db, feed.memberId, seq, limit) : [];
  return { lines, next: { seq: lines.at(-1)?.seq ?? seq } };
}

/** Walks back from `seq`. A record that changes meanwhile moves past `seq`, so catching up brings it. */
async function readBacklog(db, feed, { seq, backlog }, limit) {
  const lines = await readOlder(db, feed.memberId, backlog, limit + 1);
  if (backlog.section === SECTIONS.essential && lines.length <= limit) {
    const history = { section: SECTIONS.history, before: seq + 1 };
    lines.push(...(await readOlder(db, feed.memberId, history, limit + 1 - lines.length)));
  }
  const following = lines[limit];
  const rest = following && { section: following.section, before: following.seq + 1 };
  return { lines: lines.slice(0, limit), next: { seq, backlog: rest } };
}

async function readPage(db, { householdId, memberId }, since, limit) {
  const [feed] = await readFeed(db, memberId);
  if (!feed) throw cursorReset();
  const start = { seq: feed.seq, backlog: { section: SECTIONS.essential, before: feed.seq + 1 } };
  const position = since ? readCursor(feed, since) : start;
  const { lines, next } = await (position.backlog ? readBacklog : catchUp)(db, feed, position, limit);

  const store = new RecordStore(db, householdId);
  const ledger = new Ledger(store);
  const rows = lines.map(store.parse);
  await ledger.include(rows);
  return {
    rows,
    ledger,
    cursor: writeCursor(feed, next),
    more: Boolean(next.backlog) || next.seq < feed.seq,
  };
}

function changeOf(row, reader, ledger) {
  const record = viewOf(row, reader, ledger);
  return { type: row.type, id: row.record.id, ...(record ? { record } : { removed: true }) };
}

/** One page of the caller's feed, as the JSON text of the reply. */
export async function pull({ db, clock }, caller, since, limit) {
  // Most pulls find nothing new, which the check of their sign-in has told already.
  const { rows, ledger, cursor, more } =
    since === writeCursor(caller, caller)
      ? { rows: [], cursor: since, more: false }
      : await inSnapshot(db, (trx) => readPage(trx, caller, since, limit));
  const reader = { id: caller.memberId };
  const changes = [];
  for (const row of rows) {
    changes.push(JSON.stringify(changeOf(row, reader, ledger)));
    if (changes.length % SLICE === 0) await setImmediate();
  }
  const serverTime = new Date(clock()).toISOString();
  return `{"changes":[${changes}],"cursor":"${cursor}","more":${more},"serverTime":"${serverTime}"}`;
}
