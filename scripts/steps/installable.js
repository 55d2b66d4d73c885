import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sourceFiles } from './run.js';

const WORKER = 'service-worker.js';
// The text reader is several times the size of the app, and many people never scan.
const NOT_KEPT = /^\/(ocr\/|metadata\.json$|service-worker\.js$)/;
const COMPRESSIBLE = /\.(js|wasm)$/;

/** Tells the service worker of a web build which files to keep, and compresses them ahead of requests. */
export function makeInstallable(folder, version) {
  const paths = sourceFiles('.', folder).map((file) => file.slice(1));
  const build = { version, files: paths.filter((path) => !NOT_KEPT.test(path)) };
  const worker = join(folder, WORKER);
  writeFileSync(worker, `self.BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);

  for (const path of paths.filter((name) => COMPRESSIBLE.test(name) && !name.endsWith(WORKER))) {
    writeFileSync(join(folder, `${path}.gz`), gzipSync(readFileSync(join(folder, path)), { level: 9 }));
  }
}
