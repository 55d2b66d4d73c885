import assert from 'node:assert/strict';
import { test } from 'node:test';
import { account } from '../server/testing/records.js';
import { sees, tap } from './testing/actions.js';
import { phoneOf, startFamily } from './testing/family.js';

test('the web app opens with no network, having kept its own files and nothing else', async (t) => {
  const { server, owner } = await startFamily(t);
  await owner.save('account', account('shared', { name: 'Everyday' }));
  const page = await phoneOf(t, owner, '/', { serviceWorkers: 'allow' });
  await sees(page, 'USD 100.00');
  const kept = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const cache = await window.caches.open((await window.caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname).join('\n');
  });
  for (const file of [/\.wasm$/m, /back-icon/, /manifest/, /icons\/512/]) assert.match(kept, file);
  assert.doesNotMatch(kept, /^\/(ocr|sync|me$)/m);

  await server.close();
  await page.context().setOffline(true);
  await page.reload();
  await sees(page, 'USD 100.00');
  await tap(page, 'Accounts');
  await sees(page, 'Everyday');
});
