import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp } from '../server/testing/backUp.js';
import { temporaryFolder } from '../server/testing/command.js';
import { account, expense } from '../server/testing/records.js';
import { sees, tap } from './testing/actions.js';
import { assertAccessible, screenshot } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

test('after a restore, one tap sends back what the backup lacks', async (t) => {
  const { server, owner } = await startFamily(t, { dataDir: temporaryFolder() });
  const cash = await owner.save('account', account('shared'));
  const restore = await backUp(t, server);
  const entry = await owner.save('entry', expense(cash, { shop: 'Bakery' }));
  const alex = await phoneOf(t, owner);
  await sees(alex, 'Bakery');

  await restore();
  await alex.reload();
  await tap(alex, /1 to send back/);
  await sees(alex, 'The server was restored from a backup', /It lacks 1 of your records/);
  await screenshot(alex, 'restored');
  await assertAccessible(alex);
  await tap(alex, 'Send back');
  await sees(alex, 'Nothing is waiting');
  assert.equal((await owner.view(entry)).shop, 'Bakery');
});
