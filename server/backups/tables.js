const ROWS_AT_ONCE = 500;

// In the order of their making, which puts each table after those that it refers to.
const TABLES = `select name from sqlite_schema
  where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`;

/** The tables of a SQLite database that hold data, each with how many of its rows to copy at once. */
export const tablesOf = (database) =>
  database
    .prepare(TABLES)
    .all()
    .map(({ name }) => ({ name, rowsAtOnce: name === 'photos' ? 1 : ROWS_AT_ONCE }));
