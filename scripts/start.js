import { buildWebIfStale } from './steps/build.js';
import { installIfMissing } from './steps/install.js';
import { main } from './steps/run.js';

await main(async () => {
  await installIfMissing();
  await buildWebIfStale();
  await import('../server/cli.js');
});
