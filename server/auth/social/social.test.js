import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { jwtVerify } from 'jose';
import { bodyOf, Person, register, send, startTestServer } from '../../testing/index.js';
import { socialSettingsFrom } from './settings.js';
import { startProvider } from './testing/provider.js';
import { sha256 } from './tickets.js';

const PUBLIC_URL = 'https://budget.example';
const PHONE = 'householdbudget://signed-in';
const VERIFIER = 'a secret that the app made';
const ROBIN = { sub: 'robin-1', email: 'Robin@Example.com', given_name: 'Robin' };

const redirectOf = async (url, options) =>
  new URL((await fetch(url, { redirect: 'manual', ...options })).headers.get('location'));

async function setUp(t, more) {
  const provider = await startProvider(t, { ...ROBIN });
  const providers = [{ ...provider.settings, ...more }];
  const server = await startTestServer(t, { providers, publicUrl: PUBLIC_URL, logStream: { write() {} } });
  const callback = `${server.url}/auth/social/callback`;
  const start = (fields) =>
    send(server, 'POST', '/auth/social/start', {
      ...{ provider: providers[0].id, returnTo: PHONE, challenge: sha256(VERIFIER) },
      ...fields,
    });
  const answer = async () => (await redirectOf(bodyOf(await start()).url)).searchParams;
  const visit = async () => (await redirectOf(`${callback}?${await answer()}`)).searchParams;
  const finish = (code, verifier = VERIFIER) =>
    send(server, 'POST', '/auth/social/finish', { code, verifier });
  const signIn = async () => finish((await visit()).get('code'));
  return { provider, server, callback, start, answer, visit, finish, signIn };
}

test('a provider signs someone up, knows them again by subject, and they can erase themselves', async (t) => {
  const { provider, server, signIn } = await setUp(t);
  const listed = bodyOf(await send(server, 'GET', '/auth/social/providers'));
  assert.deepEqual(listed, { providers: [{ id: 'family', name: 'Family ID' }] });

  const robin = new Person(server, bodyOf(await signIn()));
  const { id, ...user } = robin.user;
  assert.deepEqual(user, { email: 'robin@example.com', displayName: 'Robin', hasPassword: false });
  assert.ok(provider.tokenRequests[0].code_verifier);

  provider.claims.email = 'moved@example.com';
  assert.equal(bodyOf(await signIn()).user.id, id);
  assert.equal((await robin.request('DELETE', '/me', {})).status, 204);
  assert.notEqual(bodyOf(await signIn()).user.id, id);
});

test('an email that is already in use is never linked', async (t) => {
  const { server, signIn } = await setUp(t);
  await register(server, 'Robin', { email: 'robin@example.com' });
  const { status, body } = await signIn();
  assert.deepEqual([status, body.error.code], [409, 'email_taken']);
});

test('the code works once, briefly, and only with the secret of the app that started', async (t) => {
  const { server, visit, finish } = await setUp(t);
  const outcome = await visit();
  assert.deepEqual([...outcome.keys()], ['code']);
  assert.equal((await finish(outcome.get('code'), 'another secret')).status, 401);
  assert.equal((await finish(outcome.get('code'))).status, 200);
  assert.equal((await finish(outcome.get('code'))).status, 401);

  const late = await visit();
  server.advanceClock(3 * 60_000);
  assert.equal((await finish(late.get('code'))).status, 401);
});

test('only known providers and return addresses are accepted, and each state once', async (t) => {
  const { callback, start, answer } = await setUp(t);
  assert.equal((await start({ provider: 'other' })).status, 422);
  assert.equal((await start({ returnTo: `${PUBLIC_URL}.example/sign-in` })).status, 422);
  assert.equal((await start({ returnTo: `${PUBLIC_URL}/sign-in` })).status, 200);

  const url = `${callback}?${await answer()}`;
  await redirectOf(url);
  assert.equal((await fetch(url, { redirect: 'manual' })).status, 410);
});

test('a refusal, a token that fails a check, and a missing email each give no session', async (t) => {
  const { provider, callback, answer, visit, signIn } = await setUp(t);
  const refusal = `${callback}?error=access_denied&state=${(await answer()).get('state')}`;
  assert.equal((await redirectOf(refusal)).href, `${PHONE}?error=cancelled`);

  for (const flaw of [{ nonce: 'other' }, { aud: 'other' }, { iss: 'https://other.example' }, { exp: 1 }]) {
    provider.claims = { ...ROBIN, ...flaw };
    assert.equal(String(await visit()), 'error=failed');
  }

  provider.claims = { sub: 'johndoe' };
  assert.match((await signIn()).body.error.message, /did not share your email/);

  provider.claims = ROBIN;
  provider.server.service.once('beforeResponse', ({ body }) => {
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
  });
  assert.equal(String(await visit()), 'error=failed');
});

test('Google may name its issuer without the scheme, and passes the same checks', async (t) => {
  const { provider, visit, signIn } = await setUp(t, { id: 'google' });
  const { id } = bodyOf(await signIn()).user;
  const iss = new URL(provider.settings.issuer).host;
  provider.claims = { ...ROBIN, iss };
  assert.equal(bodyOf(await signIn()).user.id, id);
  assert.equal(provider.tokenRequests.length, 2);

  for (const flaw of [{ nonce: 'other' }, { aud: 'other' }, { iss: 'other.example' }]) {
    provider.claims = { ...ROBIN, iss, ...flaw };
    assert.equal(String(await visit()), 'error=failed');
  }
});

test('a provider that is down is named', async (t) => {
  const { provider, start } = await setUp(t);
  await provider.server.stop();
  const { status, body } = await start();
  assert.deepEqual([status, body.error.message], [502, 'Family ID cannot be reached. Try again later.']);
});

test('Apple gets a signed secret, answers with a form that holds the name, and gets its token back', async (t) => {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const privateKey = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const { provider, server, callback, start, answer, finish } = await setUp(t, {
    apple: { teamId: 'TEAM', keyId: 'KEY', privateKey },
  });
  provider.claims = { sub: 'apple-1', email: 'relay@example.com' };
  const asked = new URL(bodyOf(await start()).url).searchParams;
  assert.deepEqual([asked.get('response_mode'), asked.get('scope')], ['form_post', 'name email']);

  const form = await answer();
  form.set('user', JSON.stringify({ name: { firstName: 'Jo', lastName: 'Lee' } }));
  const issuing = once(provider.server.service, 'beforeResponse');
  const back = await redirectOf(callback, { method: 'POST', body: form });
  const jo = new Person(server, bodyOf(await finish(back.searchParams.get('code'))));
  assert.equal(jo.user.displayName, 'Jo');

  const expected = { issuer: 'TEAM', subject: 'budget', audience: provider.settings.issuer };
  const secret = await jwtVerify(provider.tokenRequests[0].client_secret, keys.publicKey, expected);
  assert.deepEqual(secret.protectedHeader, { alg: 'ES256', kid: 'KEY' });

  const revoking = new Promise((resolve) =>
    provider.server.service.once('beforeRevoke', (_reply, request) => resolve(text(request))),
  );
  assert.equal((await jo.request('DELETE', '/me', {})).status, 204);
  const [{ body: issued }] = await issuing;
  assert.equal(new URLSearchParams(await revoking).get('token'), issued.refresh_token);
});

test('settings offer no provider by default, and name what is missing', () => {
  assert.deepEqual(socialSettingsFrom({}).providers, []);
  const env = { OIDC_PROVIDERS: ' Google ', OIDC_GOOGLE_CLIENT_ID: 'id', PUBLIC_URL: `${PUBLIC_URL}/` };
  assert.throws(() => socialSettingsFrom(env), /OIDC_GOOGLE_CLIENT_SECRET must be set/);
  env.OIDC_GOOGLE_CLIENT_SECRET = 'shh';
  const { publicUrl, providers } = socialSettingsFrom(env);
  assert.deepEqual([publicUrl, providers[0].issuer], [PUBLIC_URL, 'https://accounts.google.com']);
  assert.throws(() => socialSettingsFrom({ ...env, PUBLIC_URL: 'http://192.168.1.2' }), /PUBLIC_URL/);
});
