const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('rateTables')
    .addColumn('series', 'text', required)
    .addColumn('day', 'text', required)
    .addColumn('rates', 'text', required)
    .addPrimaryKeyConstraint('rateTablesKey', ['series', 'day'])
    .execute();

  await db.schema
    .createTable('rateFetches')
    .addColumn('source', 'text', required)
    .addColumn('file', 'text', required)
    .addColumn('askedAt', 'text', required)
    .addColumn('failed', 'integer', required)
    .addColumn('firstDay', 'text')
    .addColumn('lastDay', 'text')
    .addPrimaryKeyConstraint('rateFetchesKey', ['source', 'file'])
    .execute();
}
