import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { bodyOf, register, startTestServer } from './testing/index.js';

const folder = await mkdtemp(join(tmpdir(), 'cli-'));
after(() => rm(folder, { recursive: true }));
const dataDir = join(folder, 'data');

const launch = (args, env) =>
  spawn(process.execPath, [fileURLToPath(new URL('./cli.js', import.meta.url)), ...args], {
    env: { PORT: '0', DATA_DIR: dataDir, ...env },
  });

async function run(args, env) {
  const child = launch(args, env);
  const [out, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { out, errors, code };
}

test('serves, keeps its files private, stops cleanly, and people stay signed in', async (t) => {
  const child = launch([]);
  t.after(() => child.kill());
  const [url] = /http:\S+/.exec(await once(child.stdout, 'data'));
  const person = await register({ url });
  for (const name of ['.', ...(await readdir(dataDir))]) {
    assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0, name);
  }
  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);

  person.server = await startTestServer(t, { dataDir });
  bodyOf(await person.request('GET', '/me'));
});

test('--help lists the settings', async () => {
  const { out, code } = await run(['--help']);
  assert.equal(code, 0);
  assert.match(out, /DATA_DIR/);
});

test('start-up errors are one plain line', async (t) => {
  const { port } = new URL((await startTestServer(t)).url);
  const cases = [
    [[], { PORT: port }, /already in use/],
    [[], { PORT: 'eighty' }, /PORT must be a number/],
    [[], { DATA_DIR: join(fileURLToPath(import.meta.url), 'data') }, /Cannot open the database/],
    [['--bogus'], {}, /--bogus/],
  ];
  for (const [args, env, expected] of cases) {
    const { errors, code } = await run(args, env);
    assert.equal(code, 1);
    assert.match(errors, expected);
    assert.equal(errors.trim().split('\n').length, 1);
  }
});
