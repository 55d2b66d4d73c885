import { screenshot, violationsOn, WCAG_AA } from './browser.js';
import { addPhoneFont, lookChanger, LOOKS, misfitsOn, settle, smallTargetsOn } from './layout.js';

// Names and roles are the same in every look, so only the colours are checked twice.
const RULES = { light: WCAG_AA, dark: ['color-contrast'] };

/**
 * `inspect(name)` checks what `page` shows in each of the LOOKS, and adds to `faults` what is inaccessible or
 * does not fit. A screen at fault leaves a screenshot. The page must not be loaded again.
 */
export async function inspectorOf(page) {
  await addPhoneFont(page);
  const changeLook = await lookChanger(page);
  const looks = Object.keys(LOOKS);
  const faults = [];

  async function check(name, look) {
    const found = [
      ...(await misfitsOn(page)),
      // A week of seven days cannot have full-size targets at 320 wide.
      ...(look === 'light' ? await smallTargetsOn(page) : []),
      ...(await violationsOn(page, RULES[look])),
    ];
    if (found.length > 0) await screenshot(page, `${look}-${name}`);
    faults.push(...found.map((fault) => `${name}, ${look}: ${fault}`));
  }

  async function inspect(name) {
    await settle(page);
    await check(name, looks[0]);
    // The next screen starts in the look that this one ends in.
    await changeLook(LOOKS[looks.reverse()[0]]);
    await check(name, looks[0]);
  }

  return { inspect, faults };
}
