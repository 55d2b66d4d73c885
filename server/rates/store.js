import { inChunks, upsert } from '../db/queries.js';

/** What the banks published, and when each of their files was last asked for. Servers share both. */
export const createRateStore = (db) => ({
  /** A published rate never changes, so a later reply cannot spoil a stored day. */
  addTables: (series, tables) =>
    inChunks(tables, (chunk) =>
      db
        .insertInto('rateTables')
        .values(chunk.map(({ day, rates }) => ({ series, day, rates: JSON.stringify(rates) })))
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    ),

  /** Newest first. */
  async tablesBetween(series, from, to) {
    const rows = await db
      .selectFrom('rateTables')
      .select(['day', 'rates'])
      .where('series', 'in', series)
      .where('day', '>=', from)
      .where('day', '<=', to)
      .orderBy('day', 'desc')
      .execute();
    return rows.map(({ day, rates }) => ({ day, rates: JSON.parse(rates) }));
  },

  /** `{ askedAt, failed, firstDay, lastDay }`. The days are those of the last good reply, if any. */
  lastFetch: (source, file) =>
    db
      .selectFrom('rateFetches')
      .selectAll()
      .where('source', '=', source)
      .where('file', '=', file)
      .executeTakeFirst(),

  recordFetch: (source, file, outcome) =>
    upsert(
      db,
      'rateFetches',
      [{ source, file, ...outcome }],
      ['source', 'file'],
      Object.keys(outcome),
    ).execute(),

  async failuresSince(source, time) {
    const { count } = await db
      .selectFrom('rateFetches')
      .select(({ fn }) => fn.countAll().as('count'))
      .where('source', '=', source)
      .where('failed', '=', 1)
      .where('askedAt', '>', time)
      .executeTakeFirstOrThrow();
    return Number(count);
  },
});
