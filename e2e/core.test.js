import assert from 'node:assert/strict';
import { test } from 'node:test';
import { register } from '../server/testing/index.js';
import { account, expense } from '../server/testing/records.js';
import { button, choose, fill, goBack, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible, openPhone, screenshot, startApp } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

const HOUR_MS = 3_600_000;

async function signUp(t, server, name) {
  const page = await openPhone(t, server.url);
  await page.goto('/');
  await tap(page, 'Sign up');
  await fill(page, { 'Your name': name, Email: `${name}@example.com`, Password: 'correct horse' });
  await tap(page, 'Sign up');
  await tap(page, 'I have kept it');
  return page;
}

test('a new family signs up, shares money at once, and keeps an only-me account to itself', async (t) => {
  const server = await startApp(t);
  const alex = await signUp(t, server, 'Alex');
  await tap(alex, /Create household/);
  await fill(alex, { 'Household name': 'Maple Street' });
  await tap(alex, 'Create household');
  await sees(alex, 'Maple Street', 'Add your first account');
  await screenshot(alex, 'home-empty');

  await tap(alex, 'Add account');
  await fill(alex, { Name: 'Cash', 'Opening balance': '100' });
  await choose(alex, 'Cash');
  await screenshot(alex, 'account-form');
  await tap(alex, 'Save');
  await sees(alex, 'USD 100.00');

  await tap(alex, 'Invite');
  await tap(alex, 'Invite someone');
  await tapInSheet(alex, 'Make a code');
  const code = await alex.getByTestId('code').innerText();
  await screenshot(alex, 'invite');
  await alex.keyboard.press('Escape');
  await goBack(alex);

  const sam = await signUp(t, server, 'Sam');
  await tap(sam, /Join with code/);
  await fill(sam, { 'Invite code': ` ${code.toLowerCase()} ` });
  await tap(sam, 'Join');
  await sees(sam, 'Maple Street', 'USD 100.00');

  await tap(sam, 'Accounts');
  await tap(sam, 'Add account');
  await fill(sam, { Name: 'Ring fund', 'Opening balance': '500' });
  await choose(sam, 'Only me');
  await tap(sam, 'Save');
  await sees(sam, 'Ring fund');
  await screenshot(sam, 'accounts');
  await goBack(sam);

  await tap(sam, 'Add entry');
  await fill(sam, { Amount: '12,50' });
  await choose(sam, 'Groceries');
  await sees(sam, 'Everyone in Maple Street will see this.');
  await screenshot(sam, 'entry-form');
  await assertAccessible(sam);
  await button(sam, 'Save').dblclick();
  await sees(sam, 'USD 587.50');
  await sees(alex, 'USD 87.50', '−$12.50');
  await screenshot(alex, 'home');
  await assertAccessible(alex);

  await tap(alex, 'Accounts');
  await sees(alex, '$87.50');
  await seesNo(alex, 'Ring fund');
});

test('a balance-only account shows others its balance and no entries', async (t) => {
  const { owner, member } = await startFamily(t);
  const savings = await member.save('account', account('balance', { name: 'Sam’s savings' }));
  await member.save('entry', expense(savings, { shop: 'Jeweller' }));

  const page = await phoneOf(t, owner, `/accounts/${savings.id}`);
  await sees(page, 'USD 90.00', 'Only Sam sees its entries');
  await page.goto('/entries');
  await sees(page, 'No entries yet');
  assert.equal((await owner.pull('entry')).size, 0);
});

test('a transfer changes neither the totals nor spending, and currencies stay apart', async (t) => {
  const { owner } = await startFamily(t);
  await owner.save('account', account('shared', { name: 'X', openingBalance: '200' }));
  await owner.save('account', account('shared', { name: 'Y', openingBalance: '0' }));
  await owner.save('account', account('shared', { name: 'Travel', currency: 'EUR', openingBalance: '640' }));

  const page = await phoneOf(t, owner);
  await sees(page, 'USD 200.00', 'EUR 640.00');
  await tap(page, 'Add entry');
  await choose(page, 'Transfer');
  await fill(page, { Amount: '50' });
  await choose(page, 'X', 'From');
  await choose(page, 'Y', 'To');
  await tap(page, 'Save');
  await sees(page, 'X → Y', 'USD 200.00', 'EUR 640.00');

  await tap(page, 'Accounts');
  await sees(page, '$150.00', '$50.00');
  await page.goto('/entries?flow=spent');
  await sees(page, 'Nothing matches');
});

test('an expense saved offline reaches the server once, though two replies are lost', async (t) => {
  const { owner } = await startFamily(t);
  await owner.save('account', account('shared'));
  const page = await phoneOf(t, owner);
  await sees(page, 'Up to date');

  await page.context().setOffline(true);
  await tap(page, 'Add entry');
  await fill(page, { Amount: '25' });
  await tap(page, 'Save');
  await sees(page, 'USD 75.00', 'Offline · 1 to send');

  let pushes = 0;
  await page.route('**/sync', async (route) => {
    const response = await route.fetch();
    await (++pushes <= 2 ? route.abort() : route.fulfill({ response }));
  });
  await page.context().setOffline(false);
  await sees(page, 'Up to date', 'USD 75.00');
  assert.equal(pushes, 3);
  assert.equal((await owner.pull('entry')).size, 1);
});

test('an invite older than 48 hours says that it has expired', async (t) => {
  const { server, owner } = await startFamily(t);
  const code = await owner.invite('member');
  server.advanceClock(48 * HOUR_MS + 1000);

  const page = await phoneOf(t, await register(server, 'Robin'));
  await tap(page, /Join with code/);
  await fill(page, { 'Invite code': code });
  await tap(page, 'Join');
  await sees(page, /expired/);
});

test('a viewer has no add buttons, and a forced write is refused', async (t) => {
  const { owner, viewer } = await startFamily(t);
  const joint = await owner.save('account', account('shared', { name: 'Joint' }));
  await owner.save('entry', expense(joint, { shop: 'Bakery' }));

  const page = await phoneOf(t, viewer);
  const screens = {
    '/': 'Bakery',
    '/accounts': 'Joint',
    [`/accounts/${joint.id}`]: 'Bakery',
    '/entries': 'Bakery',
  };
  for (const [path, content] of Object.entries(screens)) {
    await page.goto(path);
    await sees(page, content);
    assert.equal(await button(page, /^Add/).count(), 0, path);
  }
  assert.equal((await viewer.trySave('entry', expense(joint))).status, 403);
});

test('an ended sign-in keeps unsent Saves, and signing out warns of them and wipes the device', async (t) => {
  const { owner } = await startFamily(t);
  await owner.save('account', account('shared'));
  const elsewhere = await owner.signIn();
  const page = await phoneOf(t, owner);
  const saveOffline = async (amount) => {
    await sees(page, 'Up to date');
    await page.context().setOffline(true);
    await tap(page, 'Add entry');
    await fill(page, { Amount: amount });
    await tap(page, 'Save');
    await sees(page, '1 to send');
  };

  await saveOffline('7');
  await elsewhere.request('POST', '/me/password', {
    password: owner.password,
    newPassword: 'battery staple',
  });
  await page.context().setOffline(false);
  await sees(page, 'You were signed out');
  assert.equal(new URL(page.url()).pathname, '/sign-in');
  await screenshot(page, 'sign-in');
  await fill(page, { Email: ` ${owner.email.toUpperCase()} `, Password: 'battery staple' });
  await tap(page, 'Sign in');
  await sees(page, 'Up to date', 'USD 93.00');
  assert.equal((await elsewhere.pull('entry')).size, 1);

  await saveOffline('9');
  await tap(page, 'Settings');
  await screenshot(page, 'settings');
  await tap(page, 'Sign out');
  await sees(page, '1 Save has not reached the server');
  await tapInSheet(page, 'Sign out and lose it');
  await button(page, 'Sign in').waitFor();
  assert.deepEqual(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('vault/'))),
    [],
  );
});
