// Usage: npm test [-- PART [TEXT]], where TEXT keeps only the test files whose path contains it.
// The part "all" adds the phone bundles to what runs by default.
import { buildWebIfStale, exportPhoneBundles } from './steps/build.js';
import { findChromium } from './steps/chromium.js';
import { installIfMissing } from './steps/install.js';
import { findPostgres, startPostgres } from './steps/postgres.js';
import { main, runNode, showProgress, sourceFiles, StepError } from './steps/run.js';
import { counts, runJest, runNodeTests } from './steps/runners.js';

const [chosen, filter = ''] = process.argv.slice(2);
const skipped = [];
let exportingBundles;

function testFiles(...folders) {
  const files = folders
    .flatMap((folder) => sourceFiles(folder))
    .filter((file) => file.endsWith('.test.js') && file.includes(filter));
  if (files.length === 0) throw new StepError(`No test file matches "${filter}".`);
  return files;
}

const ON_SQLITE = { TEST_DATABASE_URL: '' };

const PARTS = {
  async lint() {
    const results = await Promise.allSettled([
      runNode('ESLint', ['node_modules/eslint/bin/eslint.js', '.', '--max-warnings=0']),
      runNode('Prettier', ['node_modules/prettier/bin/prettier.cjs', '--check', '.', '--log-level=warn']),
    ]);
    for (const { reason } of results) if (reason) throw reason;
  },
  unit: () => runNodeTests('Unit tests', testFiles('entities', 'server', 'mobile/src', 'scripts'), ON_SQLITE),
  async postgres() {
    const given = process.env.TEST_DATABASE_URL;
    if (!given && !findPostgres()) {
      skipped.push('The tests on PostgreSQL were skipped. Install it, or set TEST_DATABASE_URL.');
      return;
    }
    const files = testFiles('server');
    const postgres = given ? null : await startPostgres();
    const env = { TEST_DATABASE_URL: given || postgres.url };
    await runNodeTests('Tests on PostgreSQL', files, env).finally(postgres?.remove);
  },
  native: () => runJest('Native tests', filter ? [filter] : []),
  async browser() {
    findChromium();
    await buildWebIfStale();
    await runNodeTests('Browser tests', testFiles('e2e'), ON_SQLITE);
  },
  bundles: () => showProgress('Exporting the iOS and Android bundles', exportingBundles),
};

function chosenParts() {
  const all = Object.keys(PARTS);
  if (!chosen) return all.filter((part) => part !== 'bundles');
  if (chosen === 'all') return all;
  if (all.includes(chosen)) return [chosen];
  throw new StepError(`There is no part "${chosen}". Choose from ${all.join(', ')}, all.`);
}

await main(async () => {
  const parts = chosenParts();
  await installIfMissing();
  if (parts.includes('bundles')) {
    // The export runs beside the tests, which leave the processor idle at times. Its part reports how it went.
    exportingBundles = exportPhoneBundles();
    exportingBundles.catch(() => {});
  }
  // One failing part does not hide the results of the others.
  const lines = [];
  for (const part of parts) {
    console.log(`\n== ${part} ==`);
    const [start, before] = [Date.now(), { ...counts }];
    const isGood = await main(PARTS[part]);
    // A part that has no tests, or fails outside them, counts as one.
    if (!isGood && counts.failed === before.failed) counts.failed += 1;
    if (isGood && ['lint', 'bundles'].includes(part)) counts.passed += 1;
    lines.push(
      `${part.padEnd(9)}${isGood ? 'ok    ' : 'FAILED'} ${Math.round((Date.now() - start) / 1000)} s`,
    );
  }
  console.log(['', ...lines, ...skipped, `${counts.passed} passed, ${counts.failed} failed`].join('\n'));
});
