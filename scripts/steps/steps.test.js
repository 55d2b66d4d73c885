import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { hashOfInputs } from './build.js';
import { findChromium } from './chromium.js';
import { isInstalled } from './install.js';

function emptyProject(t) {
  const root = mkdtempSync(join(tmpdir(), 'household-scripts-'));
  t.after(() => rmSync(root, { recursive: true }));
  function write(file, content = '') {
    mkdirSync(dirname(join(root, file)), { recursive: true });
    writeFileSync(join(root, file), JSON.stringify(content));
  }
  return { root, write };
}

test('packages are installed when any that the lockfile requires is missing or differs', (t) => {
  const { root, write } = emptyProject(t);
  const required = (version) => ({ 'node_modules/a': { version } });
  write('package-lock.json', {
    packages: { '': {}, ...required('2'), 'node_modules/b': { optional: true } },
  });
  assert.equal(isInstalled(root), false);
  write('node_modules/.package-lock.json', { packages: required('1') });
  assert.equal(isInstalled(root), false);
  write('node_modules/.package-lock.json', { packages: required('2') });
  assert.equal(isInstalled(root), true);
});

test('the web build goes out of date with its sources, and not with tests or its own output', (t) => {
  const { root, write } = emptyProject(t);
  for (const file of ['package-lock.json', 'entities/a.js', 'mobile/App.js']) write(file);
  const before = hashOfInputs(root);
  for (const file of ['entities/a.test.js', 'mobile/dist/index.html', 'mobile/tests/b.js']) write(file);
  assert.equal(hashOfInputs(root), before);
  write('entities/a.js', 'changed');
  assert.notEqual(hashOfInputs(root), before);
});

test('Chromium is found on PATH, and a wrong CHROMIUM is named', (t) => {
  const { root, write } = emptyProject(t);
  write('chromium');
  assert.equal(findChromium({ PATH: root }), join(root, 'chromium'));
  assert.throws(() => findChromium({ PATH: root, CHROMIUM: join(root, 'other') }), /no such file/);
});
