// Usage: npm test [-- PART [TEXT]], where TEXT keeps only the test files whose path contains it.
import { buildWebIfStale, exportPhoneBundles } from './steps/build.js';
import { findChromium } from './steps/chromium.js';
import { installIfMissing } from './steps/install.js';
import { main, MOBILE, runNode, sourceFiles, StepError } from './steps/run.js';

const [chosen, filter = ''] = process.argv.slice(2);

function nodeTests(label, folders, flags = []) {
  const files = folders
    .flatMap((folder) => sourceFiles(folder))
    .filter((file) => file.endsWith('.test.js') && file.includes(filter));
  if (files.length === 0) throw new StepError(`${label}: no test file matches "${filter}".`);
  return runNode(label, ['--test', '--test-reporter=spec', ...flags, ...files]);
}

const PARTS = {
  async lint() {
    await runNode('ESLint', ['node_modules/eslint/bin/eslint.js', '.', '--max-warnings=0']);
    await runNode('Prettier', ['node_modules/prettier/bin/prettier.cjs', '--check', '.', '--log-level=warn']);
  },
  unit: () =>
    nodeTests('Unit tests', ['entities', 'server', 'mobile/src', 'scripts'], ['--test-concurrency=2']),
  native: () =>
    runNode('Native tests', ['../node_modules/jest/bin/jest.js', ...(filter ? [filter] : [])], {
      cwd: MOBILE,
    }),
  async browser() {
    findChromium();
    await buildWebIfStale();
    await nodeTests('Browser tests', ['e2e'], ['--test-concurrency=2']);
  },
  bundles: exportPhoneBundles,
};

await main(async () => {
  if (chosen && !Object.hasOwn(PARTS, chosen)) {
    throw new StepError(`There is no part "${chosen}". Choose from ${Object.keys(PARTS).join(', ')}.`);
  }
  await installIfMissing();
  // One failing part does not hide the results of the others.
  const failed = [];
  for (const part of chosen ? [chosen] : ['lint', 'unit', 'native', 'browser']) {
    console.log(`\n== ${part} ==`);
    if (!(await main(PARTS[part]))) failed.push(part);
  }
  if (failed.length > 0) throw new StepError(`\nFailed: ${failed.join(', ')}.`);
  console.log('\nAll passed.');
});
