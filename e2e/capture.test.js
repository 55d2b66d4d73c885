import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  openAiCalls,
  openAiSays,
  startMockProvider,
} from '../mobile/src/features/assistant/testing/mockProvider.js';
import { startProvider } from '../server/auth/social/testing/provider.js';
import { account } from '../server/testing/records.js';
import { button, field, fill, goBack, press, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible, openPhone, screenshot, startApp } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const RECEIPT = `CORNER MARKET
12 Maple Street

2026-11-14 17:42

Milk             3.20
Bread            4.15
Coffee          11.40

TOTAL           18.75
CASH            20.00
CHANGE           1.25`;

async function startWithCash(t, settings) {
  const family = await startFamily(t, settings);
  await family.owner.save('account', account('shared', { name: 'Bank' }));
  await family.owner.save('account', account('shared', { name: 'Cash', type: 'cash' }));
  return family;
}

/** Tilted and shaded, as on a kitchen table. */
async function photograph(t, server, printed) {
  const table = await openPhone(t, server.url, { viewport: { width: 700, height: 820 } });
  await table.setContent(`<body style="margin: 0; background: linear-gradient(100deg, #fff, #aaa)">
    <pre style="margin: 0; padding: 90px; font: 34px/1.5 monospace; rotate: 2deg">${printed}</pre>`);
  return { name: 'receipt.png', mimeType: 'image/png', buffer: await table.screenshot() };
}

async function pick(page, picture) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'From gallery')]);
  await chooser.setFiles(picture);
}

const isChosen = (page, name) => page.getByRole('radio', { name, exact: true, checked: true }).waitFor();

test('a receipt is read in the browser, fills the form beside its image, and is saved only by Save', async (t) => {
  const { server, owner } = await startWithCash(t);
  const page = await phoneOf(t, owner);
  const fetched = [];
  page.context().on('request', (request) => fetched.push(request.url()));
  await tap(page, 'Scan');
  await sees(page, 'Scan a receipt');
  await screenshot(page, 'scan');
  assert.deepEqual(
    fetched.filter((url) => url.includes('/ocr/')),
    [],
  );

  await pick(page, await photograph(t, server, ''));
  await sees(page, 'Nothing could be read');
  await tap(page, 'Open form');
  assert.equal(await field(page, 'Amount').inputValue(), '');
  await button(page, 'Enlarge the photo').waitFor();
  await goBack(page);

  await tap(page, 'Scan');
  await pick(page, await photograph(t, server, RECEIPT));
  await sees(page, '$18.75', /corner market/i, '3 items');
  await screenshot(page, 'scan-read');
  await assertAccessible(page);
  await tap(page, 'Open form');
  assert.equal(await field(page, 'Amount').inputValue(), '18.75');
  assert.equal(await field(page, 'Date').inputValue(), '2026-11-14');
  assert.ok((await button(page, 'Enlarge the photo').boundingBox()).y < 200);
  await screenshot(page, 'scan-form');
  await tap(page, 'Enlarge the photo');
  await button(page, 'Shrink the photo').waitFor();
  assert.equal((await owner.pull('entry')).size, 0);

  const uploaded = page.waitForResponse(/\/attachments\//);
  await tap(page, 'Save');
  assert.ok((await uploaded).ok());
  const [entry] = (await owner.pull('entry')).values();
  assert.deepEqual([entry.amount, entry.lineItems.length], ['18.75', 3]);
  assert.deepEqual(
    fetched.filter((url) => url.startsWith('http') && !url.startsWith(server.url)),
    [],
  );
});

test('a sentence fills the form with no key, and the assistant proposes with a key that stays off our server', async (t) => {
  const KEY = 'sk-only-for-the-model';
  const { server, owner } = await startWithCash(t, { latestVersion: '99.0.0' });
  const model = await startMockProvider(
    t,
    [200, { data: [{ id: 'small' }] }],
    openAiCalls(
      'propose_entry',
      '{"kind":"expense","amount":"12.5","category":"groceries","account":"Cash"}',
    ),
    openAiSays('Here is the form for your groceries.'),
    [401, { error: { message: 'Key revoked.' } }],
  );
  const page = await phoneOf(t, owner);
  const sent = [];
  page.on('request', (request) => {
    if (request.url().startsWith(server.url))
      sent.push([request.url(), request.headers(), request.postData()]);
  });
  await sees(page, 'Version 99.0.0 is available');
  await screenshot(page, 'update');
  await tap(page, 'Dismiss');

  await fill(page, { 'Quick sentence': '45 fuel from cash' });
  await page.keyboard.press('Enter');
  assert.equal(Number(await field(page, 'Amount').inputValue()), 45);
  for (const name of ['Expense', 'Fuel', 'Cash']) await isChosen(page, name);
  await goBack(page);

  await tap(page, 'More');
  await tap(page, /Assistant/);
  await sees(page, 'What the provider gets');
  await fill(page, { Address: model.address, Key: KEY });
  await tap(page, 'List models');
  await press(page.getByRole('dialog').getByText('small'));
  await seesNo(page, /^small$/);
  await screenshot(page, 'assistant-setup');
  await assertAccessible(page);
  await tap(page, 'Save');

  await fill(page, { Message: 'I spent 12.50 in cash on groceries' });
  await tap(page, 'Send');
  await sees(page, 'Here is the form', '$12.50');
  await fill(page, { Message: '7 fuel' });
  await tap(page, 'Send');
  await sees(page, /did not accept your key.*Key revoked/);
  await screenshot(page, 'assistant');
  await assertAccessible(page);
  await tap(page, /without the model/);
  await isChosen(page, 'Fuel');
  await goBack(page);
  await tap(page, 'Open form');
  await isChosen(page, 'Groceries');
  assert.equal((await owner.pull('entry')).size, 0);
  await Promise.all([
    page.waitForResponse((reply) => reply.request().method() === 'POST'),
    tap(page, 'Save'),
  ]);

  assert.equal(model.requests[1].headers.authorization, `Bearer ${KEY}`);
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  assert.ok(!`${JSON.stringify(sent)}${stored}`.includes(KEY));

  await tap(page, 'AI key');
  assert.equal(await field(page, 'Key').inputValue(), KEY);
  for (const heading of ['Assistant', 'More']) {
    await goBack(page);
    await page.getByRole('heading', { name: heading }).waitFor();
  }
  await tap(page, /Settings/);
  await tap(page, 'Sign out');
  await tapInSheet(page, 'Sign out');
  await fill(page, { Email: owner.email, Password: owner.password });
  await tap(page, 'Sign in');
  await tap(page, 'Settings');
  await sees(page, 'Needs the phone app', 'Not set', '99.0.0 is available');
  await screenshot(page, 'settings');
  await goBack(page);
  await sees(page, 'USD 187.50');
  await seesNo(page, 'Version 99.0.0 is available');
});

test('someone signs up through a provider, and later deletes a sign-in that has no password', async (t) => {
  const provider = await startProvider(t, { sub: 'robin-1', email: 'robin@example.com', name: 'Robin' });
  const server = await startApp(t, { providers: [provider.settings] });
  server.settings.publicUrl = server.url;
  const page = await openPhone(t, server.url);
  await page.goto('/sign-in');
  await button(page, 'Continue with Family ID').waitFor();
  await screenshot(page, 'sign-in-providers');
  await tap(page, 'Continue with Family ID');
  await tap(page, /Create household/);
  await fill(page, { 'Household name': 'Robin’s nest' });
  await tap(page, 'Create household');
  await tap(page, 'Settings');
  await sees(page, 'robin@example.com', 'Set a password');
  await tap(page, /Delete my sign-in/);
  await tap(page, 'Delete for good');
  await tapInSheet(page, 'Delete');
  await button(page, 'Continue with Family ID').waitFor();
  assert.deepEqual(await server.db.selectFrom('identities').selectAll().execute(), []);
});
