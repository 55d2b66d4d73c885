import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECLARATIONS } from '#entities';
import { startProvider } from '../auth/social/testing/provider.js';
import { sha256 } from '../auth/social/tickets.js';
import { startMockBanks } from '../rates/testing/mockBanks.js';
import { replyChecker } from '../testing/described.js';
import { bodyOf, createFamily, make, register, send, startTestServer } from '../testing/index.js';

/** Every type of record, whole for its owner and in part for the others, and a removal. */
async function recordEverything({ owner, member }) {
  const { cursor } = await member.changesSince();
  const card = await owner.save(
    'account',
    make.account('shared', { type: 'card', statementDay: 5, dueDay: 20 }),
  );
  const own = await owner.save('account', make.account('balance'));
  const instalment = { amount: '5', repeat: 'weekly', firstDate: make.DAY };
  const loan = await owner.save('loan', make.loan(card, { instalment }));
  const pocket = await owner.save('pocket', make.pocket(card));
  const budget = await owner.save(
    'budget',
    make.budget('shared', { limitChanges: [{ from: make.DAY, limit: '9' }] }),
  );
  const list = await owner.save('shoppingList', make.shoppingList('shared'));
  const details = { splits: [{ amount: '10' }], lineItems: [{ name: 'Tea', price: '10' }], tags: ['trip'] };
  const entry = await owner.save('entry', make.expense(card, { ...details, isGiving: true, giving: {} }));
  const rest = [
    ['entry', make.lending(own, loan)],
    ['entry', make.transfer(own, card)],
    ['pocketMove', make.pocketMove(pocket)],
    ['budgetMove', make.budgetMove(budget)],
    ['pledge', make.pledge('shared')],
    ['incomePlan', make.incomePlan(card, { rules: [make.rule('pocket', pocket)] })],
    ['plannedPayment', make.plannedPayment(card)],
    ['cardBill', make.cardBill(card)],
    ['listItem', make.listItem(list)],
  ];
  bodyOf(await owner.push(rest.map(([type, record]) => owner.change(type, record))));
  await owner.delete('entry', await owner.save('entry', make.income(card)));
  await member.changesSince(cursor);
  const types = new Set((await owner.changesSince()).changes.map(({ type }) => type));
  assert.equal(types.size, DECLARATIONS.length);
  return entry;
}

async function signInThroughProvider(server) {
  const start = { provider: 'family', returnTo: 'householdbudget://signed-in', challenge: sha256('secret') };
  const follow = async (url, options) =>
    new URL((await fetch(url, { redirect: 'manual', ...options })).headers.get('location')).searchParams;
  const answer = async () => follow(bodyOf(await send(server, 'POST', '/auth/social/start', start)).url);
  const callback = `${server.url}/auth/social/callback`;
  await follow(`${callback}?${await answer()}`);
  const code = (await follow(callback, { method: 'POST', body: await answer() })).get('code');
  await send(server, 'POST', '/auth/social/finish', { code, verifier: 'secret' });
}

async function callTheRest(server, { owner, admin, member, viewer }, entry) {
  const { email, password, refreshToken, recoveryCode } = await register(server);
  const calls = [
    [viewer, 'GET', '/health'],
    [viewer, 'GET', '/version'],
    [viewer, 'GET', '/openapi.json'],
    [viewer, 'GET', '/auth/social/providers'],
    [viewer, 'GET', '/auth/social/callback'],
    [viewer, 'POST', '/auth/login', { email, password }],
    [viewer, 'POST', '/auth/refresh', { refreshToken }],
    [viewer, 'POST', '/auth/logout', { refreshToken }],
    [viewer, 'POST', '/auth/recover', { email, password, recoveryCode }],
    [await register(server), 'GET', '/me'],
    [viewer, 'GET', '/me'],
    [viewer, 'GET', '/rates?base=EUR&quote=USD'],
    [viewer, 'POST', '/me/password', { password, newPassword: password }],
    [owner, 'PUT', `/attachments/${entry.id}`, make.photo()],
    [owner, 'GET', `/attachments/${entry.id}`],
    [owner, 'DELETE', `/attachments/${entry.id}`],
    [owner, 'GET', `/attachments/${entry.id}`],
    [viewer, 'PATCH', '/household', { name: 'Flat' }],
    [owner, 'PATCH', '/household', { name: 'Flat' }],
    [owner, 'PATCH', `/household/members/${viewer.member.id}`, { role: 'member' }],
    [owner, 'DELETE', `/household/members/${viewer.member.id}`],
    [member, 'DELETE', '/me', { password }],
    [owner, 'GET', '/sync'],
    [owner, 'POST', '/household/transfer', { memberId: admin.member.id }],
    [admin, 'DELETE', '/household'],
  ];
  // Each again with no sign-in, as a stranger and with an empty body, for the refusals.
  const stranger = await register(server);
  for (const [person, method, path, body] of calls) {
    await person.request(method, path, body);
    await send(server, method, path);
    await stranger.request(method, path, body);
    if (body) await person.request(method, path, {});
  }
}

test('every route answers as the OpenAPI description says, with no field left out of it', async (t) => {
  const provider = await startProvider(t, { sub: 'robin', email: 'robin@example.com', given_name: 'Robin' });
  const banks = await startMockBanks({ ecb: { '2026-03-06': { USD: '1.25' } }, nbpA: {}, nbpB: {} });
  t.after(banks.close);
  const server = await startTestServer(t, {
    ...banks.settings,
    providers: [provider.settings],
    publicUrl: 'https://budget.example',
    clock: () => Date.parse('2026-03-08T12:00:00Z'),
  });
  const document = bodyOf(await send(server, 'GET', '/openapi.json'));
  const check = await replyChecker(document);

  const seen = new Set();
  const { fetch } = globalThis;
  t.mock.method(globalThis, 'fetch', async (url, options) => {
    const response = await fetch(url, options);
    const { origin, pathname } = new URL(url);
    if (origin === server.url) seen.add(await check(options.method ?? 'GET', pathname, response.clone()));
    return response;
  });

  const family = await createFamily(server);
  await signInThroughProvider(server);
  await callTheRest(server, family, await recordEverything(family));

  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, { responses }] of Object.entries(operations)) {
      const label = `${method.toUpperCase()} ${path} ${Object.keys(responses)[0]}`;
      assert.ok(seen.has(label), `${label} was never seen`);
    }
  }
  const statuses = new Set([...seen].map((label) => Number(label.slice(-3))));
  for (const status of [400, 401, 403, 404, 409, 410, 422]) assert.ok(statuses.has(status), `No ${status}`);
});
