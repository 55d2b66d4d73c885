import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after } from 'node:test';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { WEB_DIR } from '../../scripts/steps/build.js';
import { findChromium } from '../../scripts/steps/chromium.js';
import { ROOT } from '../../scripts/steps/run.js';
import { startTestServer } from '../../server/testing/server.js';

const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', serviceWorkers: 'block' };
const TIMEOUT_MS = 20_000;

// One browser serves all the tests of a file.
let launching;
const sharedBrowser = () => (launching ??= chromium.launch({ executablePath: findChromium(), args: FLAGS }));
after(async () => (await launching)?.close());

/** The real server with the built web app, until the test ends. */
export const startApp = (t, settings) =>
  startTestServer(t, { webDir: WEB_DIR, rateLimits: false, ...settings });

/**
 * A page with storage of its own, on which paths lead to `url`. An uncaught error in it fails the test.
 * `options` are those of a Playwright context, such as `locale`, `colorScheme` and `viewport`.
 */
export async function openPhone(t, url, options) {
  const context = await (await sharedBrowser()).newContext({ ...PHONE, baseURL: url, ...options });
  context.setDefaultTimeout(TIMEOUT_MS);
  const errors = [];
  context.on('weberror', (event) => errors.push(event.error().stack));
  t.after(async () => {
    await context.close();
    // Throwing here would skip the hooks that close the other phones, so the check goes last.
    t.after(() => assert.deepEqual(errors, [], 'The page threw an error'));
  });
  return context.newPage();
}

export const screenshot = (page, name) =>
  page.screenshot({ path: join(ROOT, 'e2e/screenshots', `${name}.png`) });

export const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** What on screen breaks one of axe's `rules`, given by name or by tag. */
export async function violationsOn(page, rules) {
  // Sending axe to the page costs more than running it.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }, rules);
}

export const assertAccessible = async (page) => assert.deepEqual(await violationsOn(page, WCAG_AA), []);
