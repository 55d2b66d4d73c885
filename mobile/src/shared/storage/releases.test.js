import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fixtureOf, openRelease, RELEASES } from '../../../../server/db/testing/releases.js';
import { temporaryFolder } from '../../../../server/testing/command.js';
import { assertHas, bodyOf, make } from '../../../../server/testing/index.js';
import { createDevice } from '../testing/device.js';
import { openCouple, problemsOn } from '../testing/household.js';
import { assertFreshIndexes, openPhone } from '../testing/phone.js';

async function deviceWith({ database, secrets, items }) {
  const file = join(temporaryFolder(), 'household.db');
  writeFileSync(file, database, 'base64');
  const device = createDevice({ file });
  for (const [name, value] of Object.entries(secrets)) await device.secrets.set(name, value);
  for (const [key, value] of items) await device.storage.setItem(key, value);
  return device;
}

for (const release of RELEASES) {
  test(`a phone of release ${release} opens offline, then sends its Saves and its photo`, async (t) => {
    const [person] = await openRelease(t, release);
    const { accountId, entryId, ...stored } = JSON.parse(fixtureOf(release, 'phone.json'));
    const phone = await openPhone(person, { device: await deviceWith(stored), sync: false });
    assert.equal(phone.store.wasRebuilt.get(), false);
    assertHas(await phone.store.get(accountId), { balance: '67.50' });

    await phone.store.sync();
    assert.deepEqual(phone.store.outbox.get(), []);
    assertHas(await person.view({ id: accountId }), { balance: '67.50' });
    const { attachmentPath } = await person.view({ id: entryId });
    assert.deepEqual(bodyOf(await person.request('GET', attachmentPath)), make.photo('queued'));
    // Its records may lack fields that were added since.
    for (const [id, record] of await person.pull()) assertHas(record, await phone.store.get(id));
    await assertFreshIndexes(phone, person);
  });
}

test("the first release's queue opens without its database, and keeps a refused Save", async (t) => {
  const fixture = JSON.parse(readFileSync(new URL('../testing/queue-1.0.json', import.meta.url)));
  const { sam, samPhone } = await openCouple(t);
  const { secrets, storage } = samPhone.device;
  await secrets.set('vault-key', fixture.key);
  for (const [key, value] of fixture.items) await storage.setItem(key.replace('USER', sam.user.id), value);

  await samPhone.restart();
  await samPhone.store.sync();
  assertHas(await sam.view({ id: fixture.accountId }), { name: 'Wallet', balance: '87.50' });
  assert.deepEqual(problemsOn(samPhone), ['refused']);
});
