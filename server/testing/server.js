import { randomUUID } from 'node:crypto';
import { startServer } from '../start.js';

/** The options of a test that only PostgreSQL can run. */
export const NEEDS_POSTGRES = { skip: !process.env.TEST_DATABASE_URL && 'needs PostgreSQL' };

async function administer(statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/**
 * The real server on loopback, with an empty database: in memory, or on PostgreSQL when TEST_DATABASE_URL
 * is set. Giving `dataDir` or `databaseUrl` uses that instead. It closes when the test `t` ends, or with `close()`.
 * `now()` reads its clock and `advanceClock(ms)` moves it on.
 */
export async function startTestServer(t, settings = {}) {
  const wantsPostgres = process.env.TEST_DATABASE_URL && !settings.dataDir && !settings.databaseUrl;
  const database = wantsPostgres ? await createTestDatabase() : null;
  let ahead = 0;
  const now = () => (settings.clock ?? Date.now)() + ahead;
  const server = await startServer({
    host: '127.0.0.1',
    port: 0,
    databaseUrl: database?.url ?? null,
    inMemory: !settings.dataDir,
    rateLimits: true,
    webDir: null,
    ecbUrl: '',
    nbpUrl: '',
    ...settings,
    clock: now,
  });

  const cleanUps = [];
  let closing;
  const close = () =>
    (closing ??= (async () => {
      cleanUps.forEach((cleanUp) => cleanUp());
      await server.close();
      await database?.drop();
    })());
  t?.after(close);
  return {
    ...server,
    databaseUrl: database?.url,
    close,
    now,
    advanceClock: (ms) => void (ahead += ms),
    beforeClose: (cleanUp) => void cleanUps.push(cleanUp),
  };
}
