import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VERSION } from '../settings.js';
import { assertHas, bodyOf, make } from '../testing/index.js';
import { openRelease, RELEASES } from './testing/releases.js';

test('this release has left a database for later ones to open', () => assert.ok(RELEASES.includes(VERSION)));

for (const release of RELEASES) {
  test(`a database of release ${release} opens whole`, async (t) => {
    for (const person of await openRelease(t, release)) {
      const records = await person.pull();
      assert.equal(records.size, person.changes.length);
      for (const { id, record } of person.changes) assertHas(records.get(id), record);
      const { attachmentPath } = [...records.values()].find((record) => record.attachmentPath);
      assert.deepEqual(bodyOf(await person.request('GET', attachmentPath)), make.photo());
      bodyOf(await person.request('GET', `/sync?since=${person.cursor}`));
    }
  });
}
