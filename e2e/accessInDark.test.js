import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadDemo } from '../scripts/demo/load.js';
import { sees } from './testing/actions.js';
import { startApp } from './testing/browser.js';
import { phoneOf } from './testing/family.js';
import { faultsOnEveryScreen } from './testing/inspect.js';
import { doubleTextSize } from './testing/layout.js';

test('every screen is accessible and whole in the dark, 320 wide, at twice the text size', async (t) => {
  const demo = await loadDemo(await startApp(t));
  const page = await phoneOf(t, demo.alex, '/', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await sees(page, 'Up to date');
  await doubleTextSize(page);
  await sees(page, 'Household total');
  assert.deepEqual(await faultsOnEveryScreen(page, demo, 'dark'), []);
});
