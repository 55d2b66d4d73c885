import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createFamily, make, startTestServer } from '../testing/index.js';

const AWKWARD = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '../..',
  '%',
  '__proto__',
  '-1',
  '1e999',
  '2027-02-30',
];
const PLAUSIBLE = ['USD', 'EUR', 'member', 'a@example.com', 'long enough', '5', '01-01', make.DAY];

const junk = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** Mostly the right keys, so that input gets past the schema and reaches the handler. */
function fieldsOf(schema, value) {
  const fields = Object.keys(schema?.properties ?? {}).map((name) => [name, value]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema?.required ?? [] });
}

function requestsTo({ method, url, schema }, value) {
  const body = fc.oneof({ arbitrary: fieldsOf(schema.body, value), weight: 5 }, junk, fc.uint8Array());
  return fc.tuple(value, fieldsOf(schema.querystring, value.map(asText)), body).map(([id, query, sent]) => {
    const path = url.replace(/:\w+/, () => encodeURIComponent(asText(id)));
    return [method, `${path}?${new URLSearchParams(query)}`, method === 'GET' ? undefined : sent];
  });
}

const neverFails = (person, requests, numRuns) =>
  fc.assert(
    fc.asyncProperty(requests, async (request) => {
      const { status, body } = await person.request(...request);
      assert.ok(status < 500, `Got ${status}: ${JSON.stringify(body)}`);
    }),
    { seed: 1, numRuns, timeout: 20_000 },
  );

test('random input to every route gets no 5xx and no silence', async (t) => {
  const server = await startTestServer(t, { rateLimits: false });
  const { owner, viewer } = await createFamily(server);
  const account = await owner.save('account', make.account('shared'));
  const entry = await owner.save('entry', make.expense(account));
  const value = fc.oneof(junk, fc.constantFrom(...PLAUSIBLE, account.id, entry.id, viewer.member.id));

  const records = {
    account: make.account('shared'),
    entry: make.expense(account),
    budget: make.budget('shared'),
    loan: make.loan(account),
    pledge: make.pledge('shared'),
    plannedPayment: make.plannedPayment(account),
  };
  for (const [type, record] of Object.entries(records)) {
    const stored = await owner.view(await owner.save(type, record));
    const pushes = fc.tuple(fc.constantFrom(...Object.keys(stored)), value).map(([field, wrong]) => {
      const changes = [{ type, record: { ...owner.change(type, record).record, [field]: wrong } }];
      return ['POST', '/sync', { changes }];
    });
    await t.test(`a pushed ${type}`, () => neverFails(owner, pushes, 50));
  }

  // Deleting goes last, since it takes away what the other routes work on.
  const routes = server.routes.toSorted((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'));
  assert.ok(routes.length > 20);
  for (const route of routes) {
    await t.test(`${route.method} ${route.url}`, () => neverFails(owner, requestsTo(route, value), 25));
  }
});
