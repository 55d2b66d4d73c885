import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWebIfStale } from './steps/build.js';
import { installIfMissing } from './steps/install.js';
import { main } from './steps/run.js';

await main(async () => {
  await installIfMissing();
  await buildWebIfStale();
  const { startServer } = await import('../server/start.js');
  const { loadDemo } = await import('./demo/load.js');

  const dataDir = mkdtempSync(join(tmpdir(), 'household-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  const server = await startServer({ dataDir, databaseUrl: null });
  let stopping;
  const stop = () => (stopping ??= server.close());
  process.on('SIGINT', stop).on('SIGTERM', stop);

  const { people } = await loadDemo({ url: server.url, now: Date.now }).catch(async (error) => {
    await stop();
    throw error;
  });
  console.log(`The demo is running at ${server.url}. Its data is thrown away when you stop it.\n`);
  for (const { email, password, member } of people) {
    console.log(`  ${member.role.padEnd(7)} ${email.padEnd(18)} ${password}`);
  }
});
