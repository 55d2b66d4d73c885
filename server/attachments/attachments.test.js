import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused, bodyOf, createFamily, make, register, startTestServer } from '../testing/index.js';

const server = await startTestServer({ after });
const { owner, admin, member, viewer } = await createFamily(server);
const shared = await admin.save('account', make.account('shared'));
const hidden = await member.save('account', make.account('private'));

const photo = (person, method, { id }, bytes, headers) =>
  person.request(method, `/attachments/${id}`, bytes, headers);

test('a photo is stored, served as what it really is, replaced and removed', async () => {
  const entry = await member.save('entry', make.expense(shared));
  const images = {
    'image/jpeg': make.photo(),
    'image/png': Buffer.from('89504e470d0a1a0a00', 'hex'),
    'image/webp': Buffer.from('RIFF....WEBPVP8 '),
  };
  const paths = new Set();
  for (const [type, bytes] of Object.entries(images)) {
    assert.equal((await photo(member, 'PUT', entry, bytes, { 'content-type': 'text/html' })).status, 204);
    const { attachmentPath } = await viewer.view(entry);
    const { headers, body } = await viewer.request('GET', attachmentPath);
    assert.deepEqual([headers.get('content-type'), body], [type, bytes]);
    paths.add(attachmentPath);
  }
  assert.equal(paths.size, 3);
  assert.equal((await photo(member, 'DELETE', entry)).status, 204);
  assertRefused(await photo(member, 'GET', entry), 404);
  assert.equal((await viewer.view(entry)).attachmentPath, null);
});

test('a retry wakes nobody, and the photo outlasts an edit and an undone delete', async () => {
  const entry = await member.save('entry', make.expense(shared));
  bodyOf(await photo(member, 'PUT', entry, make.photo()));
  const { cursor } = await owner.changesSince();
  bodyOf(await photo(member, 'PUT', entry, make.photo()));
  assert.deepEqual(await owner.changesSince(cursor), { changes: [], cursor });

  const edited = await member.save('entry', { ...entry, attachmentPath: null });
  const { updatedAt } = await member.delete('entry', edited);
  assertRefused(await photo(member, 'GET', entry), 404);
  await member.save('entry', { ...entry, updatedAt });
  bodyOf(await photo(owner, 'GET', entry));
});

test('only images of up to 10 MB are taken', async () => {
  const entry = await member.save('entry', make.expense(shared));
  for (const bytes of [undefined, Buffer.from('<svg onload="alert(1)"/>'), { not: 'an image' }]) {
    assertRefused(await photo(member, 'PUT', entry, bytes), 422);
  }
  const ofSize = (size) => Buffer.concat([make.photo()], size);
  assertRefused(await photo(member, 'PUT', entry, ofSize(10 * 1024 * 1024 + 1)), 413);
  bodyOf(await photo(member, 'PUT', entry, ofSize(10 * 1024 * 1024)));
});

test('a hidden entry is answered like an unknown one', async () => {
  const entry = await member.save('entry', make.expense(hidden));
  bodyOf(await photo(member, 'PUT', entry, make.photo()));
  const stranger = await (await register(server)).createHousehold();
  for (const [method, bytes] of [['GET'], ['PUT', make.photo()], ['DELETE']]) {
    const unknown = await photo(owner, method, { id: randomUUID() }, bytes);
    assertRefused(unknown, 404);
    for (const [person, target] of [
      [owner, entry],
      [stranger, entry],
      [owner, shared],
      [owner, { id: '%00' }],
    ]) {
      assert.deepEqual((await photo(person, method, target, bytes)).body, unknown.body);
    }
  }
});

test('only those who may change an entry may change its photo', async () => {
  const entry = await owner.save('entry', make.expense(shared));
  for (const person of [member, viewer]) {
    assertRefused(await photo(person, 'PUT', entry, make.photo()), 403);
    assertRefused(await photo(person, 'DELETE', entry), 403);
  }
  bodyOf(await photo(admin, 'PUT', entry, make.photo()));
});

test('a masked transfer shows its photo, and a loan stub does not', async () => {
  const transfer = await member.save('entry', make.transfer(hidden, shared));
  const repaid = await member.save(
    'entry',
    make.repayment(hidden, await admin.save('loan', make.loan(shared))),
  );
  for (const entry of [transfer, repaid]) {
    bodyOf(await photo(member, 'PUT', entry, make.photo()));
    assertRefused(await photo(owner, 'DELETE', entry), 403);
  }
  bodyOf(await photo(owner, 'GET', transfer));
  assertRefused(await photo(owner, 'GET', repaid), 404);
});
