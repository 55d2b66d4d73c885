import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { makeInstallable } from './installable.js';
import { MOBILE, ROOT, runSilently, showProgress, sourceFiles } from './run.js';

export const WEB_DIR = join(MOBILE, 'dist');

const STAMP = join(WEB_DIR, '.inputs-hash');
const TEST_CODE = /\.test\.js$|\/(tests|testing)\//;
// What the browser's text reader fetches when someone first scans.
const TEXT_READER_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** By content, since a checkout or a copy changes every file's time. */
export function hashOfInputs(root = ROOT) {
  const sources = ['entities', 'mobile'].flatMap((folder) => sourceFiles(folder, root));
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sources.filter((source) => !TEST_CODE.test(source))]) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

const expoExport = (args, options) =>
  runSilently(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'export', ...args], {
    cwd: MOBILE,
    ...options,
  });

export async function buildWebIfStale() {
  const hash = hashOfInputs();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  await showProgress('Building the web app', expoExport(['--platform', 'web', '--output-dir', WEB_DIR]));
  for (const file of TEXT_READER_FILES) {
    cpSync(join(ROOT, 'node_modules', file), join(WEB_DIR, 'ocr', basename(file)));
  }
  makeInstallable(WEB_DIR, hash);
  writeFileSync(STAMP, hash);
}

/** Catches imports and syntax that only the web build accepts. The bundles are thrown away. */
export async function exportPhoneBundles() {
  const folder = mkdtempSync(join(tmpdir(), 'household-bundles-'));
  // Hermes ships no compiler for Linux on Arm.
  const noCompiler = process.platform === 'linux' && process.arch !== 'x64';
  const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', folder];
  try {
    await expoExport(noCompiler ? [...args, '--no-bytecode'] : args, { spare: true });
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
