import assert from 'node:assert/strict';
import { test } from 'node:test';
import { download } from './download.js';
import { startMockBanks } from './testing/mockBanks.js';

test('a reply that stalls halfway is given up', async (t) => {
  const banks = await startMockBanks();
  t.after(banks.close);
  banks.intercept = (_path, response) => response.write('<Cube>');

  const limits = { maxBytes: 1000, timeout: 50, signal: new AbortController().signal };
  await assert.rejects(download(banks.settings.ecbUrl, limits), /took too long/);
});
