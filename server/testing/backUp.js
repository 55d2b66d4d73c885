import { join } from 'node:path';
import { COMMANDS } from '../commands.js';
import { temporaryFolder } from './command.js';
import { startTestServer } from './server.js';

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
