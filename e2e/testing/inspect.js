import { text } from './actions.js';
import { assertAccessible, screenshot } from './browser.js';
import { misfitsOn, visit } from './layout.js';
import { tourOf } from './routes.js';

/** Opens every route, and lists what is inaccessible or does not fit. A screen at fault leaves a screenshot. */
export async function faultsOnEveryScreen(page, demo, look) {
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
