import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { LIMITS } from '#entities';
import { spawnServer } from '../testing/command.js';
import { addMember, assertRefused, bodyOf, make, register } from '../testing/index.js';

const many = (length, item) => Array.from({ length }, item);

/** Announces a body and sends none of it, so only a server that refuses before reading can answer. */
async function statusOfAnnouncing(person, method, path, bytes) {
  const headers = {
    authorization: `Bearer ${person.accessToken}`,
    'content-type': 'application/json',
    'content-length': bytes,
  };
  const sending = request(person.server.url + path, { method, headers });
  sending.flushHeaders();
  const [{ statusCode }] = await once(sending, 'response');
  sending.destroy();
  return statusCode;
}

test('just past a limit and far past it, a server with a 128 MB heap refuses and carries on', async (t) => {
  const server = await spawnServer(t, { NODE_OPTIONS: '--max-old-space-size=128' });
  const person = await (await register(server)).createHousehold();
  const account = await person.save('account', make.account('shared'));
  const entry = await person.save('entry', make.expense(account));
  const before = await person.pull();

  for (const times of [1, 400]) {
    assert.equal(await statusOfAnnouncing(person, 'POST', '/sync', times * LIMITS.bytesPerPush + 1), 413);
    assert.equal(
      await statusOfAnnouncing(person, 'PUT', `/attachments/${entry.id}`, times * LIMITS.bytesPerPhoto + 1),
      413,
    );
    assertRefused(await person.push(many(times * LIMITS.changesPerPush + 1, () => ({}))), 413);
  }
  for (const times of [1, 100]) {
    const past = (limit) => times * limit + 1;
    const cases = {
      amount: '9'.repeat(past(LIMITS.amountDigits)),
      shop: 'x'.repeat(past(LIMITS.nameLength)),
      notes: 'x'.repeat(past(LIMITS.noteLength)),
      splits: many(past(LIMITS.splits), () => ({ id: randomUUID(), categoryId: randomUUID(), amount: '1' })),
      lineItems: many(past(LIMITS.lineItems), () => ({ id: randomUUID(), name: 'x', qty: '1', price: '1' })),
      tags: many(past(LIMITS.tags), (_, index) => `tag${index}`),
      date: times === 1 ? '2201-01-01' : '1899-12-31',
    };
    for (const [field, value] of Object.entries(cases)) {
      const reply = await person.trySave('entry', make.expense(account, { [field]: value }));
      assertRefused(reply, 422);
      assert.equal(reply.body.error.field, field);
    }
  }
  assert.deepEqual(await person.pull(), before);

  await Promise.all(many(LIMITS.members - 1, () => addMember(person, 'viewer')));
  const code = await person.invite('viewer');
  const latecomer = await register(server);
  assertRefused(await latecomer.request('POST', '/invites/redeem', { code }), 422, 'household_full');

  const guess = () => latecomer.request('POST', '/invites/redeem', { code: 'AAAAAAAA' });
  for (let count = 0; count < 10; count++) assertRefused(await guess(), 404);
  assertRefused(await guess(), 429);

  bodyOf(
    await person.request('PUT', `/attachments/${entry.id}`, make.photo('x'.repeat(LIMITS.bytesPerPhoto - 4))),
  );
});
