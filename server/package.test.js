import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { temporaryFolder } from './testing/command.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

test('the packed code loads outside the checkout, with its run-time dependencies and no phone toolchain', async () => {
  const { dependencies, bin } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
  const folder = temporaryFolder();
  const filter = (path) => !/\.test\.js$|[/\\]testing$/.test(path);
  for (const name of ['package.json', 'server', 'entities'])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true, filter });
  const modules = readdirSync(join(folder, 'server'), { recursive: true })
    .map((file) => join(folder, 'server', file))
    .filter((path) => path.endsWith('.js') && path !== join(folder, bin['household-budget']));

  for (const name of Object.keys(dependencies)) {
    assert.doesNotMatch(name, /expo|react|metro/);
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link, 'junction');
  }
  assert.ok(modules.length > 50);
  for (const path of modules) await import(pathToFileURL(path));
});
