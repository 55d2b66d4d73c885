// What the command does besides serving. Each gives the text to print.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { backUpTo, takeBackup } from './backups/backups.js';
import { existingDatabaseIn } from './backups/idle.js';
import { moveToPostgres } from './backups/intoPostgres.js';
import { restore } from './backups/restore.js';
import { describeApi } from './http/openApi.js';
import { startServer } from './start.js';

export const COMMANDS = {
  async backup(settings, file) {
    // Checked first, so that a mistyped folder is not created.
    if (!settings.databaseUrl) existingDatabaseIn(settings.dataDir);
    if (!file) return `Backed up to ${await takeBackup(settings, 'manual')}`;
    if (existsSync(file)) throw new Error(`${file} already exists. Give the name of a new file.`);
    await backUpTo(settings, file);
    return `Backed up to ${resolve(file)}`;
  },

  async restore(settings, file) {
    if (!file) throw new Error('Name the backup: household-budget restore FILE');
    const { replaced, toldOfMembers } = await restore(settings, file);
    return [
      `Restored ${file}. Start the server, and phones will download everything again.`,
      toldOfMembers
        ? 'Whoever has left since stays out, and whoever has joined since needs a new invite.'
        : 'Members and roles are as they were then. Remove anyone who has left since, before phones send anything back.',
      ...(replaced ? [`The database that it replaced is kept as ${replaced}`] : []),
    ].join('\n');
  },

  async 'migrate-to'(settings, url) {
    if (!/^postgres(ql)?:\/\//.test(url)) {
      throw new Error('Name the database: household-budget migrate-to postgres://USER:PASSWORD@HOST/NAME');
    }
    await moveToPostgres({ ...settings, databaseUrl: null }, url);
    return `Copied everything. Start the server with DATABASE_URL set to that address. ${settings.dataDir} still has the old copy.`;
  },

  async openapi() {
    const server = await startServer({ host: '127.0.0.1', port: 0, databaseUrl: null, inMemory: true });
    await server.close();
    return JSON.stringify(describeApi(server.routes), null, 2);
  },
};
