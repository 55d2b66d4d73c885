import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadDemo } from '../scripts/demo/load.js';
import { sees } from './testing/actions.js';
import { startApp } from './testing/browser.js';
import { addExtremes } from './testing/extremes.js';
import { phoneOf } from './testing/family.js';
import { faultsOnEveryScreen } from './testing/inspect.js';

test('every screen is accessible and whole with long names and large amounts', async (t) => {
  const demo = await loadDemo(await startApp(t));
  await addExtremes(demo);
  const page = await phoneOf(t, demo.alex);
  await sees(page, 'Up to date');
  assert.deepEqual(await faultsOnEveryScreen(page, demo, 'light'), []);
});
