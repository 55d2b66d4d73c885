import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../server/testing/server.js';
import { loadDemo } from './load.js';

for (const day of ['2027-01-01', '2028-02-29', '2027-08-31']) {
  test(`the demo loads a solvent year for four roles on ${day}`, async (t) => {
    const offset = Date.parse(`${day}T12:00:00Z`) - Date.now();
    const { people, alex, accounts } = await loadDemo(
      await startTestServer(t, { clock: () => Date.now() + offset }),
    );
    assert.deepEqual(
      people.map(({ member }) => member.role),
      ['owner', 'admin', 'member', 'viewer'],
    );

    const { changes } = await alex.changesSince();
    assert.ok(changes.filter(({ type }) => type === 'entry').length > 400);
    assert.ok(!changes.some(({ id }) => id === accounts.danasOwn.id));
    const overdrawn = changes.filter(
      ({ type, record }) => type === 'account' && record.type !== 'card' && record.balance < 0,
    );
    assert.deepEqual(overdrawn, []);
  });
}
