import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingsFrom } from '../settings.js';
import { assertRefused, bodyOf, register, send, startTestServer } from '../testing/index.js';
import { startMockBanks } from './testing/mockBanks.js';

async function setUp(t, settings) {
  const banks = await startMockBanks({
    ecb: { '2026-03-06': { USD: '1.25' } },
    nbpA: { '2026-03-06': { USD: 4, EUR: 4.4 } },
    nbpB: { '2026-03-04': { PKR: 0.0132 } },
  });
  const clock = () => Date.parse('2026-03-08T12:00:00Z');
  const server = await startTestServer(t, { ...banks.settings, clock, ...settings });
  t.after(banks.close);
  const person = await register(server);
  return { banks, server, get: (query) => person.request('GET', `/rates?${query}`) };
}

test('a signed-in person gets the rate, its day and its bank, and only then is a bank asked', async (t) => {
  const { banks, server, get } = await setUp(t);
  assertRefused(await send(server, 'GET', '/rates?base=USD&quote=EUR'), 401);
  assert.deepEqual(banks.requests, []);

  const rate = { base: 'USD', quote: 'EUR', rate: '0.8', date: '2026-03-06', source: 'ECB' };
  assert.deepEqual(bodyOf(await get('base=USD&quote=EUR')), rate);
  assert.deepEqual(bodyOf(await get('base=usd&quote=+Eur+&date=&source=')), rate);
  assert.equal(bodyOf(await get('base=EUR&quote=USD&date=2026-03-07&source=nbp')).rate, '1.1');
  assertRefused(await get('base=USD&quote=EUR&date=2026-03-05'), 404, 'no_rate');
});

test('bad input is refused by name, without asking a bank', async (t) => {
  const { banks, get } = await setUp(t);
  const cases = {
    'quote=EUR': 'base',
    'base=USD&quote=EURO': 'quote',
    'base=USD&base=GBP&quote=EUR': 'base',
    'base=USD&quote=EUR&date=2026-02-30': 'date',
    'base=USD&quote=EUR&date=0001-01-01': 'date',
    'base=USD&quote=EUR&source=FED': 'source',
  };
  for (const [query, field] of Object.entries(cases)) {
    const reply = await get(query);
    assertRefused(reply, 422);
    assert.equal(reply.body.error.field, field);
  }
  assert.deepEqual(banks.requests, []);
});

test('an empty address turns a bank off', async (t) => {
  const { ecbUrl } = settingsFrom({ ECB_URL: '' });
  const { get } = await setUp(t, { ecbUrl });
  assert.equal(bodyOf(await get('base=EUR&quote=USD')).source, 'NBP');
});

test('an address that is not one stops the server from starting', () => {
  assert.throws(() => settingsFrom({ NBP_URL: 'bank.example' }), /NBP_URL must be/);
});
