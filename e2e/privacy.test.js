import assert from 'node:assert/strict';
import { test } from 'node:test';
import { register } from '../server/testing/index.js';
import { account, expense } from '../server/testing/records.js';
import { choose, fill, sees, seesNo, tap, tapInSheet } from './testing/actions.js';
import { assertAccessible, screenshot } from './testing/browser.js';
import { phoneOf, startFamily } from './testing/family.js';

test('giving from an only-me account says what crosses over, and the preview agrees', async (t) => {
  const { owner, member, viewer } = await startFamily(t);
  const secret = await owner.save('account', account('private', { name: 'Secret' }));
  await owner.save('entry', expense(secret, { shop: 'Jeweller' }));
  const savings = await member.save('account', account('balance', { name: 'Savings' }));
  await viewer.save('account', account('private'));

  const alex = await phoneOf(t, owner, '/entries/new');
  await choose(alex, 'Transfer');
  await fill(alex, { Amount: '20' });
  await tap(alex, 'Kim');
  await sees(alex, 'Kim has no account that you can send to');
  await tap(alex, 'Sam');
  await sees(
    alex,
    /Sam will see “Transfer from Alex” on Savings.*Everyone will see the balance of Savings change/,
  );
  await screenshot(alex, 'entry-give');
  await tap(alex, 'Save');

  const sam = await phoneOf(t, member, `/accounts/${savings.id}`);
  await sees(sam, 'Transfer from Alex', 'USD 120.00');
  await seesNo(sam, 'Secret');

  await tap(alex, 'Accounts');
  await tap(alex, 'See what others see');
  await sees(alex, '1 account hidden', '2 entries hidden');
  await choose(alex, 'Sam');
  await sees(alex, 'Transfer from Alex', '1 entry hidden');
  await seesNo(alex, /Secret|Jeweller/);
  await screenshot(alex, 'preview');
  await assertAccessible(alex);
});

test('changing visibility says what will happen, and other phones gain and lose the history', async (t) => {
  const { owner, member } = await startFamily(t);
  const own = await member.save('account', account('private', { name: 'Mine' }));
  await member.save('entry', expense(own, { shop: 'Jeweller' }));
  const [alex, sam] = [await phoneOf(t, owner), await phoneOf(t, member, `/accounts/${own.id}`)];
  await sees(alex, 'Add your first account');

  async function makeIt(level, warning) {
    await tap(sam, 'More');
    await tapInSheet(sam, 'Edit');
    await choose(sam, level);
    await tap(sam, 'Save');
    await sees(sam, warning);
    await tapInSheet(sam, 'Change who sees it');
  }
  await makeIt('Shared', /Everyone will get its name/);
  await sees(alex, 'Jeweller');
  await makeIt('Balance only', /The other phones will lose/);
  await sees(alex, 'Nothing has been recorded yet', 'USD 90.00');

  await makeIt('Shared', /Everyone will get all its entries/);
  await sees(alex, 'Jeweller');
  await owner.save('entry', expense(own, { shop: 'Bakery' }));
  await makeIt('Only me', /The other phones will lose/);
  await tapInSheet(sam, 'Archive and go on in a new one');
  await sees(sam, 'Only me.', 'USD 80.00');
  await sees(alex, 'Transfer to Sam', 'Bakery', 'USD 0.00');
});

test('whoever is removed or leaves keeps their own accounts, and can bring them to another household', async (t) => {
  const { server, owner, admin, member } = await startFamily(t);
  await owner.save('account', account('shared', { openingBalance: '5000' }));
  const own = await member.save('account', account('private'));
  await member.save('entry', expense(own, { shop: 'Jeweller' }));
  const [alex, sam] = [await phoneOf(t, owner, '/members'), await phoneOf(t, member)];
  await sees(sam, 'USD 5,090.00');

  await tap(alex, /^Sam/);
  await tapInSheet(alex, 'Remove from household');
  await tapInSheet(alex, 'Remove');
  await sees(sam, 'USD 90.00', 'Jeweller');

  const robin = await (await register(server, 'Robin')).createHousehold({ name: 'Elm Road' });
  await tap(sam, 'Settings');
  await tap(sam, 'Join another household');
  await fill(sam, { 'Invite code': await robin.invite('member') });
  await tap(sam, 'Join');
  await sees(sam, 'Elm Road', 'USD 90.00', 'Jeweller');
  assert.equal((await robin.pull('account')).size, 0);

  await sam.goto('/settings/leave');
  await tap(sam, 'Leave household');
  await tapInSheet(sam, 'Leave');
  await sees(sam, 'USD 90.00', 'Bring your family in');
  await sam.goto('/settings/delete-sign-in');
  await fill(sam, { Password: member.password });
  await tap(sam, 'Delete for good');
  await sees(sam, 'Use a recovery code');

  await tap(alex, /^Dana/);
  await tapInSheet(alex, 'Transfer ownership');
  await sees(alex, 'Make Dana the owner?');
  await tapInSheet(alex, 'Transfer ownership');
  await sees(alex, /^Admin$/);
  const dana = await phoneOf(t, admin, '/settings/leave');
  await tap(dana, 'Delete household');
  await tapInSheet(dana, 'Delete for everyone');
  await sees(dana, 'Add your first account');
});
