import { join } from 'node:path';
import { after } from 'node:test';
import { COMMANDS } from '../commands.js';
import { temporaryFolder } from './command.js';
import { createTestDatabase, startTestServer } from './server.js';

const databases = [];
after(() => Promise.all(databases.map(({ drop }) => drop())));

/** The settings of an empty database that outlasts its servers: on PostgreSQL when TEST_DATABASE_URL is set. */
export async function lastingDatabase() {
  const database = process.env.TEST_DATABASE_URL ? await createTestDatabase() : null;
  if (database) databases.push(database);
  return {
    dataDir: temporaryFolder(),
    isDataDirChosen: true,
    databaseUrl: database?.url ?? null,
    clock: Date.now,
  };
}

/**
 * Runs `backup` on a test server that has a `dataDir`. Gives a function that stops it, runs `restore`,
 * and starts it again at the same address.
 */
export async function backUp(t, server) {
  const file = join(temporaryFolder(), 'backup.sqlite');
  const settings = { ...server.settings, port: Number(new URL(server.url).port) };
  await COMMANDS.backup(settings, file);
  return async () => {
    await server.close();
    await COMMANDS.restore(settings, file);
    Object.assign(server, await startTestServer(t, settings));
  };
}
