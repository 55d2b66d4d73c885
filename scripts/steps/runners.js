import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MOBILE, runNode } from './run.js';

/** Of every runner so far. */
export const counts = { passed: 0, failed: 0 };

/** Calls `run(file)`, which leaves a report in that file whether or not it fails, and adds up `read(report)`. */
async function counting(run, read) {
  const folder = mkdtempSync(join(tmpdir(), 'household-report-'));
  const file = join(folder, 'report');
  try {
    await run(file);
  } finally {
    const [passed, failed] = existsSync(file) ? read(readFileSync(file, 'utf8')) : [0, 0];
    counts.passed += passed;
    counts.failed += failed;
    rmSync(folder, { recursive: true });
  }
}

function readTap(report) {
  const count = (name) => Number(new RegExp(`^# ${name} (\\d+)`, 'm').exec(report)?.[1] ?? 0);
  return [count('pass'), count('fail') + count('cancelled')];
}

function readJest(report) {
  const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(report);
  return [numPassedTests, numFailedTests + numRuntimeErrorTestSuites];
}

const reporter = (name, destination) => [
  `--test-reporter=${name}`,
  `--test-reporter-destination=${destination}`,
];

export const runNodeTests = (label, files, env) =>
  counting((file) => {
    const flags = ['--test', '--test-concurrency=2', ...reporter('spec', 'stdout'), ...reporter('tap', file)];
    return runNode(label, [...flags, ...files], { env });
  }, readTap);

export const runJest = (label, filters) =>
  counting((file) => {
    const args = ['../node_modules/jest/bin/jest.js', '--maxWorkers=2', '--json', `--outputFile=${file}`];
    return runNode(label, [...args, ...filters], { cwd: MOBILE });
  }, readJest);
