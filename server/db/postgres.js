import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';

export const TRAITS = { name: 'postgres', serial: 'bigserial', bytes: 'bytea', keyedTable: sql`` };

const CONNECT_TIMEOUT_MS = 10_000;

// Our big integers are times and counts, which fit a Number. pg would hand them over as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails the query that was using it, which is where it gets reported.
// The pool then opens another. Without a listener it would also end the process.
const ignore = () => {};

export const transactionsOn = (db) => (task) => db.transaction().execute(task);

export function connect({ databaseUrl }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return { dialect: new PostgresDialect({ pool }), pool };
}
