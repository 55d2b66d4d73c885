import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runCommand, spawnServer } from './testing/command.js';
import { bodyOf, register, send, startTestServer } from './testing/index.js';

const folder = await mkdtemp(join(tmpdir(), 'cli-'));
after(() => rm(folder, { recursive: true }));
const dataDir = join(folder, 'data');

test('serves, keeps its files private, stops cleanly, and people stay signed in', async (t) => {
  const server = await spawnServer(t, { DATA_DIR: dataDir });
  const person = await register(server);
  for (const name of ['.', ...(await readdir(dataDir))]) {
    assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0, name);
  }
  assert.deepEqual(await server.close(), [0, null]);

  person.server = await startTestServer(t, { dataDir });
  bodyOf(await person.request('GET', '/me'));
});

test('--help lists the settings', async () => {
  const { out, code } = await runCommand(['--help'], { DATA_DIR: dataDir });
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
    [['bakup'], {}, /no command "bakup"/],
    [['backup'], { DATA_DIR: join(dataDir, 'mistyped') }, /no database in/],
  ];
  for (const [args, env, expected] of cases) {
    const { errors, code } = await runCommand(args, { DATA_DIR: dataDir, ...env });
    assert.equal(code, 1);
    assert.match(errors, expected);
    assert.equal(errors.trim().split('\n').length, 1);
  }
});

test('the command prints the OpenAPI description that the server serves', async (t) => {
  const printed = JSON.parse((await runCommand(['openapi'], { DATA_DIR: dataDir })).out);
  assert.deepEqual(printed, bodyOf(await send(await startTestServer(t), 'GET', '/openapi.json')));
  const { post: login } = printed.paths['/auth/login'];
  assert.deepEqual(login.requestBody.content['application/json'].schema.required, ['email', 'password']);
  assert.deepEqual(login.security, []);
  assert.deepEqual(printed.paths['/attachments/{entryId}'].put.security, [{ accessToken: [] }]);
});
