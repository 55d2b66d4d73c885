import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { VERSION } from '../settings.js';
import { assertRefused, bodyOf, register, send, startTestServer } from '../testing/index.js';

const HASHED = `entry-${'ab12'.repeat(8)}.js`;
const PAGE = { accept: 'text/html,*/*' };

const webDir = await mkdtemp(join(tmpdir(), 'web-'));
after(() => rm(webDir, { recursive: true }));
await writeFile(join(webDir, 'index.html'), '<title>App</title>');
await writeFile(join(webDir, HASHED), 'plain');
await writeFile(join(webDir, `${HASHED}.gz`), gzipSync('precompressed'));
await writeFile(join(webDir, 'large.js'), 'let a;'.repeat(1000));
const server = await startTestServer({ after }, { webDir, rateLimits: false });

const get = (path, headers) => send(server, 'GET', path, undefined, headers);
const postText = (text, type = 'application/json') =>
  send(server, 'POST', '/auth/login', Buffer.from(text), { 'content-type': type });

test('health and version need no sign-in', async (t) => {
  assert.equal((await get('/health')).status, 200);
  assert.deepEqual(bodyOf(await get('/version')), { latest: VERSION, url: null });
  const own = await startTestServer(t, { latestVersion: '9.0.0', updateUrl: 'https://example.com/app' });
  assert.deepEqual(bodyOf(await send(own, 'GET', '/version')), {
    latest: '9.0.0',
    url: 'https://example.com/app',
  });
});

test('a body that is not JSON is a 400', async () => {
  for (const text of ['', '{', 'email=a', '{"a":1}}', '\0']) assertRefused(await postText(text), 400);
  for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'nonsense']) {
    assertRefused(await postText('{}', type), 400);
  }
  assertRefused(await send(server, 'POST', '/auth/login'), 400);
  assertRefused(await get('/%zz'), 400);
});

test('JSON that is not an object is a 422, and prototype keys do nothing', async () => {
  for (const text of ['null', '[]', '7', '"text"']) assertRefused(await postText(text), 422);
  assertRefused(await postText('{"__proto__":{"email":"a@example.com","password":"x"}}'), 422);
  assert.equal({}.email, undefined);
});

test('an oversized body is a 413 that names the limit', async () => {
  const reply = await postText(JSON.stringify({ email: 'x'.repeat(1_100_000) }));
  assertRefused(reply, 413);
  assert.match(reply.body.error.message, /1 MB/);
});

test('random input to any route never gets a 5xx', async () => {
  const person = await (await register(server)).createHousehold();
  const routes = [
    ...['register', 'login', 'refresh', 'logout', 'recover'].map((name) => ['POST', `/auth/${name}`]),
    ...['/me/password', '/household', '/household/transfer', '/invites', '/invites/redeem', '/sync'].map(
      (path) => ['POST', path],
    ),
    ['PATCH', '/household'],
    ['PATCH', '/household/members/%00'],
    ['DELETE', '/household/members/%00'],
    ['DELETE', '/me'],
    ['PUT', '/attachments/%00'],
  ];
  const fields = 'email password newPassword displayName refreshToken recoveryCode name baseCurrency'
    .concat(' givingYearStart memberId role code changes householdId')
    .split(' ');
  const awkward = fc.constantFrom('\0', '\ud800', 'a@b', 'USD', 'member', '__proto__', 'x'.repeat(300));
  const value = fc.oneof(awkward, awkward, fc.jsonValue({ maxDepth: 2 }));
  const body = fc.record(Object.fromEntries(fields.map((field) => [field, value])));
  const property = fc.asyncProperty(fc.constantFrom(...routes), body, async ([method, path], fuzz) => {
    const { status } = await person.request(method, path, fuzz);
    assert.ok(status < 500, `${method} ${path} gave ${status}`);
  });
  await fc.assert(property, { seed: 1, numRuns: 250 });
});

test('every page of the app is its index.html, and anything else unknown is a JSON 404', async () => {
  for (const path of ['/', '/sign-in', '/accounts/0f8fad5b?tab=entries']) {
    const { status, headers, body } = await get(path, PAGE);
    assert.deepEqual([status, String(body)], [200, '<title>App</title>']);
    assert.equal(headers.get('cache-control'), 'no-cache');
  }
  assertRefused(await get('/missing.js'), 404);
  assertRefused(await send(server, 'POST', '/missing', {}, PAGE), 404);
  assert.ok((await get('/%00')).status < 500);
});

test('files are compressed, and hashed ones are cached for good', async () => {
  const hashed = await get(`/${HASHED}`);
  assert.equal(String(hashed.body), 'precompressed');
  assert.match(hashed.headers.get('cache-control'), /immutable/);
  assert.equal((await get('/large.js')).headers.get('content-encoding'), 'gzip');
});

test('security headers suit the app, and other origins may call the API', async () => {
  const policy = (await get('/', PAGE)).headers.get('content-security-policy');
  assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  const refused = await get('/me', { origin: 'http://localhost:8081' });
  assert.equal(refused.headers.get('access-control-allow-origin'), '*');
  assert.equal(refused.headers.get('cache-control'), 'no-store');
  const preflight = await send(server, 'OPTIONS', '/me', undefined, {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'DELETE',
  });
  assert.match(preflight.headers.get('access-control-allow-methods'), /DELETE/);
});

test('a failure is logged without what the person sent', async (t) => {
  let log = '';
  const own = await startTestServer(t, { logStream: { write: (line) => (log += line) } });
  const person = await register(own);
  await own.db.schema.dropTable('sessions').execute();
  const { email, password } = person;
  assertRefused(await send(own, 'POST', '/auth/login', { email, password }), 500);
  assertRefused(await person.request('GET', '/me'), 500);
  assert.match(log, /auth\/login/);
  for (const secret of [email, password, person.accessToken]) assert.ok(!log.includes(secret));
});
