import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadDemo } from '../scripts/demo/load.js';
import { button, field, fill, sees, tap, text } from './testing/actions.js';
import { openPhone, startApp } from './testing/browser.js';
import { addExtremes } from './testing/extremes.js';
import { phoneOf } from './testing/family.js';
import { inspectorOf } from './testing/inspect.js';
import { settle, unfold, visit } from './testing/layout.js';
import { pathTo, tourOf } from './testing/routes.js';

// A sheet of each kind, and a refused form, by the route and the button that leads to it.
const BEHIND_A_TAP = {
  Entries: 'Filters',
  Giving: 'Export',
  Members: 'Invite someone',
  NewAccount: /^Currency/,
  NewLoan: 'Save',
  'long Account': 'More',
  'long Budget': 'Move money here',
  'long Pocket': 'Add money',
};

const hasFocus = (locator) => locator.and(locator.page().locator(':focus')).waitFor();

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('every screen is accessible and whole, in the light and in the dark at 320 wide with twice the text size', async (t) => {
  const demo = await loadDemo(await startApp(t));
  const extremes = Object.entries(await addExtremes(demo));
  const tour = [
    ...(await tourOf(demo)),
    ...extremes.map(([name, { id }]) => [`long ${name}`, pathTo(name, id)]),
  ];
  const page = await phoneOf(t, demo.alex);
  await sees(page, 'Up to date');
  const { inspect, faults } = await inspectorOf(page);

  for (const [name, path] of tour) {
    await visit(page, path);
    await settle(page);
    if (await text(page, /is not here|could not be|went wrong/).count()) faults.push(`${name} did not open`);
    await unfold(page);
    if (BEHIND_A_TAP[name]) await tap(page, BEHIND_A_TAP[name]);
    await inspect(name);
    await press(page, 'Escape');
  }
  assert.deepEqual(faults, []);
});

test('the way in is as accessible, and a keyboard alone gets through it', async (t) => {
  const page = await openPhone(t, (await startApp(t)).url);
  await page.goto('/sign-in');
  await field(page, 'Email').waitFor();
  const { inspect, faults } = await inspectorOf(page);

  await field(page, 'Password').press('Enter');
  await hasFocus(field(page, 'Email'));
  await inspect('SignIn');
  await button(page, 'Use a recovery code').press('Enter');
  await sees(page, 'Forgotten password');
  await inspect('Recover');
  await page.goBack();
  await hasFocus(button(page, 'Use a recovery code'));

  await button(page, 'Sign up').press('Enter');
  await sees(page, 'Your name');
  await fill(page, { Email: 'pat@example.com', Password: 'correct horse', 'Your name': 'Pat' });
  await inspect('SignUp');
  await press(page, 'Enter');
  await button(page, 'Copy').press('Enter');
  await inspect('RecoveryCode');
  await button(page, 'I have kept it').press('Enter');

  await button(page, 'Sign out').press('Enter');
  await settle(page);
  await hasFocus(button(page, 'Close'));
  await press(page, 'Shift+Tab');
  await hasFocus(button(page, 'Cancel'));
  await press(page, 'Tab');
  await hasFocus(button(page, 'Close'));
  await inspect('Welcome');
  await press(page, 'Escape');
  await hasFocus(button(page, 'Sign out'));

  await button(page, /Create household/).press('Enter');
  await button(page, /currency: USD/).press('Enter');
  await page.getByRole('radio', { name: /^USD/ }).press('ArrowDown');
  await press(page, 'Space');
  await hasFocus(button(page, /currency: EUR/));
  await fill(page, { 'Household name': 'The Wolfeschlegelsteinhausen family by the lake' });
  await inspect('CreateHousehold');
  await press(page, 'Enter');
  await sees(page, 'Add your first account');
  await inspect('empty Home');
  assert.deepEqual(faults, []);
});
