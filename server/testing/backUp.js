const TABLES = ['records', 'links', 'feed'];

/** Gives a function that puts the household's records back as they are now, under a new epoch. */
export async function backUp({ db }) {
  const read = (table) => db.selectFrom(table).selectAll().execute();
  const [memberships, records, links, feed] = await Promise.all(['memberships', ...TABLES].map(read));
  return async () => {
    for (const table of ['feed', 'links']) await db.deleteFrom(table).execute();
    await db
      .deleteFrom('records')
      .where(
        'key',
        'not in',
        records.map(({ key }) => key),
      )
      .execute();
    for (const { key, data } of records)
      await db.updateTable('records').set({ data }).where('key', '=', key).execute();
    for (const [table, rows] of Object.entries({ links, feed })) {
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
    for (const { memberId, seq } of memberships) {
      await db.updateTable('memberships').set({ seq }).where('memberId', '=', memberId).execute();
    }
    await db.updateTable('settings').set({ value: 'restored' }).where('name', '=', 'epoch').execute();
  };
}
