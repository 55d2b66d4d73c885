import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, describe, test } from 'node:test';
import { assertRefused, bodyOf, register, send, startTestServer } from '../testing/index.js';

const MINUTE = 60_000;
const server = await startTestServer({ after });

const post = (path, body, to = server) => send(to, 'POST', path, body);
const login = ({ email, password, server: to }) => post('/auth/login', { email, password }, to);
const statusOfMe = async (person) => (await person.request('GET', '/me')).status;
const times = (count, attempt) => Promise.all(Array.from({ length: count }, attempt));
const countWith = (replies, status) => replies.filter((reply) => reply.status === status).length;

describe('signing up and in', () => {
  test('gives tokens, a recovery code and the user, and no hashes', async () => {
    const details = { email: ' Alex@Example.com ', password: 'eight888', displayName: ' Alex ' };
    const { status, body } = await post('/auth/register', details);
    assert.equal(status, 201);
    assert.deepEqual(Object.keys(body).sort(), ['accessToken', 'recoveryCode', 'refreshToken', 'user']);
    const user = { id: body.user.id, email: 'alex@example.com', displayName: 'Alex', hasPassword: true };
    assert.deepEqual(body.user, user);
    assert.deepEqual(bodyOf(await login({ ...details, email: 'ALEX@example.COM' })).user, user);
    assertRefused(
      await post('/auth/register', { ...details, email: 'alex@example.com' }),
      409,
      'email_taken',
    );
  });

  test('a new person has no household', async () => {
    const person = await register(server);
    const me = bodyOf(await person.request('GET', '/me'));
    assert.deepEqual(me, { user: person.user, household: null, member: null });
  });

  test('names the field that is wrong', async () => {
    const good = { email: 'fields@example.com', password: 'long enough', displayName: 'A' };
    const bad = {
      email: ['', 'no-at-sign', 'a b@example.com', 'a\0@example.com', '\ud800@example.com', 7, undefined],
      password: ['seven77', 12345678, null, 'x'.repeat(2000), undefined],
      displayName: ['', '   ', 'x'.repeat(201), 'a\0b', 'a\udc00', ['A'], undefined],
    };
    for (const [field, values] of Object.entries(bad)) {
      for (const value of values) {
        const reply = await post('/auth/register', { ...good, [field]: value });
        assertRefused(reply, 422, 'invalid');
        assert.equal(reply.body.error.field, field);
        assert.doesNotMatch(reply.body.error.message, /undefined/);
      }
    }
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await register(server);
    const wrong = await login({ email, password: 'not the one' });
    assertRefused(wrong, 401);
    assert.deepEqual(
      (await login({ email: 'nobody@example.com', password: 'not the one' })).body,
      wrong.body,
    );
  });

  test('accents in a password match however the keyboard composed them', async () => {
    const { email } = await register(server, 'Zoë', { password: 'caf\u00e9 au lait' });
    assert.equal((await login({ email, password: 'cafe\u0301 au lait' })).status, 200);
  });
});

describe('tokens', () => {
  test('a missing, made-up, foreign or wrong kind of token is a 401', async (t) => {
    const person = await register(server);
    const foreigner = await register(await startTestServer(t));
    assertRefused(await send(server, 'GET', '/me'), 401);
    for (const token of ['', 'a.b.c', person.refreshToken, foreigner.accessToken]) {
      assertRefused(await send(server, 'GET', '/me', undefined, { authorization: `Bearer ${token}` }), 401);
    }
    assertRefused(await post('/auth/refresh', { refreshToken: person.accessToken }), 401);
  });

  test('an access token lasts an hour, and an unused sign-in half a year', async (t) => {
    const own = await startTestServer(t);
    const person = await register(own);
    own.advanceClock(60 * MINUTE);
    assert.equal(await statusOfMe(person), 401);
    await person.refresh();
    assert.equal(await statusOfMe(person), 200);
    own.advanceClock(181 * 24 * 60 * MINUTE);
    await assert.rejects(person.refresh(), /401/);
  });

  test('a refresh can be retried until its successor is used', async () => {
    const { refreshToken } = await register(server);
    const lost = bodyOf(await post('/auth/refresh', { refreshToken }));
    const retried = bodyOf(await post('/auth/refresh', { refreshToken }));
    assert.notEqual(retried.refreshToken, refreshToken);
    assert.equal(retried.refreshToken, lost.refreshToken);
    bodyOf(await post('/auth/refresh', { refreshToken: retried.refreshToken }));
    assertRefused(await post('/auth/refresh', { refreshToken }), 401);
  });

  test('logging out ends that device at once, socket included, and no other', async () => {
    const phone = await register(server);
    const tablet = await phone.signIn();
    const dropped = once(await phone.listen(), 'disconnect');
    const { refreshToken } = phone;
    assert.equal((await post('/auth/logout', { refreshToken })).status, 204);
    await dropped;
    assert.equal(await statusOfMe(phone), 401);
    assertRefused(await post('/auth/refresh', { refreshToken }), 401);
    await assert.rejects(phone.listen(), /sign in/);
    assert.equal(await statusOfMe(tablet), 200);
    assert.equal((await post('/auth/logout', { refreshToken })).status, 204);
  });
});

describe('passwords', () => {
  test('a change keeps this device, signs out the others and replaces the recovery code', async () => {
    const phone = await register(server);
    const tablet = await phone.signIn();
    const { email, password, recoveryCode } = phone;
    const change = (body) => phone.request('POST', '/me/password', { newPassword: 'a better one', ...body });
    assertRefused(await change({ password: 'not the one' }), 403, 'wrong_password');
    assertRefused(await change(), 422);
    assert.notEqual(bodyOf(await change({ password })).recoveryCode, recoveryCode);
    assert.deepEqual([await statusOfMe(phone), await statusOfMe(tablet)], [200, 401]);
    assertRefused(await login(phone), 401);
    bodyOf(await login({ email, password: 'a better one' }));
    assertRefused(await post('/auth/recover', { email, recoveryCode, password }), 401);
  });

  test('a sign-in that overlaps a change does not outlive it', async () => {
    const phone = await register(server);
    let isChanged = false;
    const tokens = [];
    const signingIn = times(2, async () => {
      while (!isChanged) tokens.push((await login(phone)).body.accessToken);
    });
    bodyOf(
      await phone.request('POST', '/me/password', { password: phone.password, newPassword: 'a better one' }),
    );
    isChanged = true;
    await signingIn;
    for (const token of tokens) {
      assertRefused(await send(server, 'GET', '/me', undefined, { authorization: `Bearer ${token}` }), 401);
    }
  });

  test('a recovery code works once, however it is typed, and signs out other devices', async () => {
    const phone = await register(server);
    const recoveryCode = phone.recoveryCode.toLowerCase().replaceAll('-', ' ');
    const details = { email: phone.email, recoveryCode, password: 'a better one' };
    const replies = await times(3, () => post('/auth/recover', details));
    assert.deepEqual([countWith(replies, 200), countWith(replies, 401)], [1, 2]);
    assert.equal(await statusOfMe(phone), 401);
    bodyOf(await login(details));
    const next = replies.find(({ status }) => status === 200).body.recoveryCode;
    bodyOf(await post('/auth/recover', { ...details, recoveryCode: next }));
  });

  test('someone with no password cannot sign in with one, and can set one', async () => {
    const person = await register(server);
    const none = { passwordHash: null, recoveryHash: null };
    await server.db.updateTable('users').set(none).where('id', '=', person.user.id).execute();
    assertRefused(await login({ email: person.email, password: '' }), 401);
    bodyOf(await person.request('POST', '/me/password', { newPassword: person.password }));
    bodyOf(await login(person));
  });
});

describe('guessing', () => {
  test('only ten wrong passwords are answered in 15 minutes, even when sent at once', async (t) => {
    const own = await startTestServer(t);
    const [person, other] = await times(2, () => register(own));
    const replies = await times(14, () => login({ ...person, password: 'not the one' }));
    assert.deepEqual([countWith(replies, 401), countWith(replies, 429)], [10, 4]);
    const locked = await login(person);
    assertRefused(locked, 429);
    assert.ok(Number(locked.headers.get('retry-after')) > 0);
    assertRefused(
      await person.request('POST', '/me/password', { password: 'x', newPassword: '12345678' }),
      429,
    );
    bodyOf(await login(other));
    own.advanceClock(15 * MINUTE);
    bodyOf(await login(person));
  });

  test('recovery codes are limited too, also for an email that nobody has', async () => {
    const guess = { email: 'ghost@example.com', recoveryCode: 'AAAA', password: 'a better one' };
    const replies = await times(11, () => post('/auth/recover', guess));
    assert.deepEqual([countWith(replies, 401), countWith(replies, 429)], [10, 1]);
  });

  test('right passwords use up nothing', async () => {
    const person = await register(server);
    assert.equal(countWith(await times(12, () => login(person)), 200), 12);
  });

  test('the limits can be turned off', async (t) => {
    const own = await startTestServer(t, { rateLimits: false });
    const guess = { email: 'ghost@example.com', recoveryCode: 'AAAA', password: 'a better one' };
    assert.equal(countWith(await times(12, () => post('/auth/recover', guess, own)), 401), 12);
  });
});
