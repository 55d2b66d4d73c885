import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadDemo } from '../scripts/demo/load.js';
import { sees, text } from './testing/actions.js';
import { assertAccessible, screenshot, startApp } from './testing/browser.js';
import { addExtremes } from './testing/extremes.js';
import { phoneOf } from './testing/family.js';
import { doubleTextSize, misfitsOn, visit } from './testing/layout.js';
import { tourOf } from './testing/routes.js';

async function faultsOnEveryScreen(page, demo, look) {
  const faults = [];
  for (const [name, path] of await tourOf(demo)) {
    await visit(page, path);
    const found = await misfitsOn(page);
    if (await text(page, /is not here|could not be|went wrong/).count()) found.push('did not open');
    await assertAccessible(page).catch(({ actual }) => found.push(...actual));
    if (found.length > 0) await screenshot(page, `${look}-${name}`);
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  return faults;
}

test('every screen is accessible and whole with long names and large amounts', async (t) => {
  const demo = await loadDemo(await startApp(t));
  await addExtremes(demo);
  const page = await phoneOf(t, demo.alex);
  await sees(page, 'Up to date');
  assert.deepEqual(await faultsOnEveryScreen(page, demo, 'light'), []);
});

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
