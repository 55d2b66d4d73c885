// `testing/` holds a database of each release, and what two of its members pulled then. Never remake one.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { temporaryFolder } from '../testing/command.js';
import { assertHas, bodyOf, make, Person, startTestServer } from '../testing/index.js';
import { databaseFileIn } from './sqlite.js';

const fixture = (name) => gunzipSync(readFileSync(new URL(`./testing/${name}.gz`, import.meta.url)));

test('a database of release 1.0.0 opens whole', async (t) => {
  const dataDir = temporaryFolder();
  writeFileSync(databaseFileIn(dataDir), fixture('1.0.0.sqlite'));
  const server = await startTestServer(t, { dataDir });

  for (const { email, password, changes, cursor } of JSON.parse(fixture('1.0.0.json'))) {
    const person = await new Person(server, { email, password }).signIn();
    const records = await person.pull();
    assert.equal(records.size, changes.length);
    for (const { id, record } of changes) assertHas(records.get(id), record);
    const { attachmentPath } = [...records.values()].find((record) => record.attachmentPath);
    assert.deepEqual(bodyOf(await person.request('GET', attachmentPath)), make.photo());
    bodyOf(await person.request('GET', `/sync?since=${cursor}`));
  }
});
