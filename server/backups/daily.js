import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { folderIn, namesOf, newBackupPath, prune } from './backups.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const FIRST_CHECK_MS = 60_000;
const CHECK_EVERY_MS = 3_600_000;

/** In a process of its own, since every request would wait while the copy is flushed to the disk. */
function backUpApart({ dataDir, databaseUrl }, path) {
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' };
  return promisify(execFile)(process.execPath, [CLI, 'backup', path], { env });
}

export async function backUpIfDue(settings) {
  const today = `daily-${new Date(settings.clock()).toISOString().slice(0, 10)}`;
  const names = await namesOf(settings.dataDir, 'daily');
  if (names.some((name) => name.startsWith(today))) return;
  // A server that was killed during its backup left one as large as the database.
  for (const name of await namesOf(settings.dataDir, 'daily', /\.partial/)) {
    await rm(join(folderIn(settings.dataDir), name));
  }
  await backUpApart(settings, await newBackupPath(settings, 'daily'));
  await prune(settings.dataDir, 'daily');
}

/** Keeps one backup for each day on which the server runs. */
export async function dailyBackups(app) {
  let running;
  const check = () => {
    // A copy's errors quote nobody's data, so unlike others they may be logged in words.
    running = backUpIfDue(app.settings).catch(({ message }) =>
      app.log.error({ reason: message }, 'daily_backup_failed'),
    );
    timer = setTimeout(check, CHECK_EVERY_MS);
  };
  let timer = setTimeout(check, FIRST_CHECK_MS);
  app.addHook('onClose', async () => {
    clearTimeout(timer);
    await running;
  });
}
