import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { addMember, assertHas, bodyOf, make, register } from '../../../../server/testing/index.js';
import { openSession } from '../auth/session.js';
import { newId, put, remove, saveWithVisibility } from '../store/changes.js';
import { openStore } from '../store/openStore.js';
import { createDevice } from '../testing/device.js';
import { openCouple, problemsOn } from '../testing/household.js';
import { assertLikeFreshPhone, openPhone } from '../testing/phone.js';

const HOUR = 3_600_000;

const balanceOn = async ({ store }, { id }) => (await store.get(id)).balance;

const everythingOn = async ({ store }) =>
  JSON.stringify([await store.select('SELECT * FROM records'), await store.select('SELECT * FROM entries')]);

async function saveWithPhoto({ store }, fields) {
  const entry = { id: newId(), ...fields };
  const photo = { entryId: entry.id, bytes: make.photo('ring'), mimeType: 'image/jpeg' };
  await store.save([put('entry', entry)], { label: 'Ring', photo });
  return entry;
}

test('a Save whose reply is lost twice is stored once', async (t) => {
  const { sam, cash, samPhone } = await openCouple(t);
  await samPhone.save('entry', make.expense(cash, { amount: '25' }));
  samPhone.network.repliesToLose = 2;
  for (const phase of ['offline', 'offline', 'synced']) {
    assertHas(await samPhone.store.sync(), { phase });
    assert.equal(await balanceOn(samPhone, cash), '75.00');
  }
  assert.equal((await sam.pull('entry')).size, 1);
  assert.deepEqual(problemsOn(samPhone), []);
});

test('a deleted entry takes its splits from every phone', async (t) => {
  const { cash, alexPhone, samPhone } = await openCouple(t);
  const splits = [{ amount: '60' }, { amount: '30' }];
  const entry = await samPhone.save('entry', make.expense(cash, { amount: '90', splits }));
  const postings = async () => {
    await samPhone.store.sync();
    await alexPhone.store.sync();
    return Promise.all(
      [samPhone, alexPhone].map(async ({ store }) => (await store.select('SELECT * FROM postings')).length),
    );
  };
  assert.deepEqual(await postings(), [2, 2]);
  await samPhone.store.save([remove('entry', entry)], { label: 'Delete' });
  assert.deepEqual(await postings(), [0, 0]);
});

test('an entry keeps its day in every time zone and season', async (t) => {
  const { cash, alexPhone, samPhone } = await openCouple(t);
  const usualZone = process.env.TZ;
  t.after(() => (usualZone ? (process.env.TZ = usualZone) : delete process.env.TZ));
  for (const [zone, date] of [
    ['Asia/Singapore', '2027-05-01'],
    ['Europe/Berlin', '2027-01-31'],
  ]) {
    process.env.TZ = zone;
    const { id } = await samPhone.save('entry', make.expense(cash, { date }));
    await samPhone.store.sync();
    process.env.TZ = 'America/Phoenix';
    await alexPhone.store.sync();
    assert.deepEqual(await alexPhone.store.select('SELECT day FROM postings WHERE id = ?', [id]), [
      { day: date },
    ]);
  }
});

test("nothing of an only-me account reaches the owner's phone", async (t) => {
  const { alexPhone, samPhone } = await openCouple(t);
  const euros = await samPhone.save(
    'account',
    make.account('private', { name: 'Nest egg', currency: 'EUR' }),
  );
  await samPhone.save('pocket', make.pocket(euros, { name: 'Surprise' }));
  await saveWithPhoto(samPhone, make.expense(euros, { notes: 'ring.jpg' }));
  await samPhone.store.sync();
  await alexPhone.store.sync();
  const traces = new RegExp(`${euros.id}|Nest egg|EUR|Surprise|ring\\.jpg`);
  assert.match(await everythingOn(samPhone), traces);
  assert.doesNotMatch(await everythingOn(alexPhone), traces);
});

test('a refusal undoes only its own Save', async (t) => {
  const { alex, sam, cash, secret, samPhone } = await openCouple(t);
  for (const account of [secret, cash, secret]) await samPhone.save('entry', make.expense(account));
  await alex.request('PATCH', `/household/members/${sam.member.id}`, { role: 'viewer' });
  await samPhone.store.sync();
  assert.deepEqual(problemsOn(samPhone), ['refused']);
  assert.deepEqual([await balanceOn(samPhone, cash), await balanceOn(samPhone, secret)], ['100.00', '80.00']);
});

test('a lost edit is told, and can be applied again', async (t) => {
  const { server, alex, cash, samPhone } = await openCouple(t);
  const entry = await samPhone.save('entry', make.expense(cash, { amount: '30' }));
  await samPhone.store.sync();
  await samPhone.save('entry', { ...entry, amount: '35' });
  server.advanceClock(5000);
  await alex.save('entry', { ...entry, notes: 'Later' });

  await samPhone.store.sync();
  const [lost] = samPhone.store.outbox.get();
  assertHas(lost.problem, { kind: 'overtaken', byMemberId: alex.member.id });
  assertHas(await samPhone.store.get(entry.id), { amount: '30.00', notes: 'Later' });

  await samPhone.store.retry(lost);
  await samPhone.store.sync();
  assertHas(await alex.view(entry), { amount: '35.00' });
  assert.deepEqual(problemsOn(samPhone), []);
});

test('applying a lost edit again never publishes what has been hidden since', async (t) => {
  const { server, alex, sam, cash, secret, samPhone } = await openCouple(t);
  const entry = await samPhone.save('entry', make.expense(cash));
  samPhone.network.repliesToLose = 1;
  await samPhone.store.sync();
  server.advanceClock(5000);
  await sam.save('entry', { ...entry, accountId: secret.id });

  await samPhone.store.sync();
  await assert.rejects(samPhone.store.retry(samPhone.store.outbox.get()[0]), /hidden/);
  await samPhone.store.sync();
  assert.equal(await alex.view(entry), undefined);
});

test('a photo waits offline, reaches the others, and leaves their phones when hidden', async (t) => {
  const { cash, alexPhone, samPhone } = await openCouple(t);
  samPhone.network.isOffline = true;
  const { id } = await saveWithPhoto(samPhone, make.expense(cash));
  await samPhone.store.sync();
  await samPhone.restart();
  samPhone.network.isOffline = false;
  await samPhone.store.sync();
  await alexPhone.store.sync();
  assert.deepEqual(
    Buffer.from(await alexPhone.store.photoOf(await alexPhone.store.get(id))),
    make.photo('ring'),
  );

  const account = await samPhone.store.get(cash.id);
  await saveWithVisibility(samPhone.store, 'account', { ...account, visibility: 'balance' }, account);
  await alexPhone.store.sync();
  assert.equal(await alexPhone.store.get(id), null);
  assert.deepEqual(await alexPhone.store.select('SELECT key FROM photos'), []);
});

test("a removed member's phone drops the household, and their own Saves follow them", async (t) => {
  const { alex, sam, cash, secret, samPhone } = await openCouple(t);
  await samPhone.save('entry', make.expense(cash));
  const own = await saveWithPhoto(samPhone, make.expense(secret, { memberId: sam.member.id }));
  const pocket = await samPhone.save('pocket', make.pocket(secret));
  await samPhone.save('pocketMove', make.pocketMove(pocket));
  bodyOf(await alex.request('DELETE', `/household/members/${sam.member.id}`));

  assertHas(await samPhone.store.sync(), { phase: 'synced' });
  assert.deepEqual(problemsOn(samPhone), ['otherHousehold']);
  assert.ok((await sam.view(own)).attachmentPath);
  assertHas(await sam.view(pocket), { allocated: '5.00' });
  assert.deepEqual(await samPhone.store.select('SELECT * FROM former'), []);
  await assertLikeFreshPhone(samPhone, sam);
});

test('Saves queued before joining another household publish nothing there', async (t) => {
  const { server, alex } = await openCouple(t);
  const kim = await (await register(server, 'Kim')).createHousehold();
  const wallet = await kim.save('account', make.account('shared'));
  const phone = await openPhone(kim);
  const [{ id: categoryId }] = await phone.store.all('category');
  const entry = await phone.save('entry', make.expense(wallet, { splits: [{ categoryId, amount: '10' }] }));
  await phone.save('account', { ...wallet, name: 'Renamed' });
  await phone.save('shoppingList', make.shoppingList('shared'));
  await phone.save('category', { name: 'Therapy' });
  await kim.join(await alex.invite('member'));

  const { cursor } = await alex.changesSince();
  await phone.store.sync();
  assert.deepEqual((await alex.changesSince(cursor)).changes, []);
  assertHas(await kim.view(entry), { amount: '10.00' });
  assert.deepEqual(problemsOn(phone), ['otherHousehold', 'otherHousehold']);
});

test('a 401 gets one refresh; when that fails too, the queue waits for the same person', async (t) => {
  const { server, alex, sam, cash, samPhone } = await openCouple(t);
  const sent = [];
  samPhone.network.onReply = ({ url }) => sent.push(url);
  server.advanceClock(2 * HOUR);
  assertHas(await samPhone.store.sync(), { phase: 'synced' });
  assert.deepEqual(sent, ['/auth/refresh', '/sync']);

  const entry = await samPhone.save('entry', make.expense(cash));
  const elsewhere = await sam.signIn();
  bodyOf(
    await elsewhere.request('POST', '/me/password', { password: sam.password, newPassword: sam.password }),
  );
  await samPhone.store.sync();
  assertHas(samPhone.session.state.get(), { user: null, isExpired: true });

  // Someone else signs in on this phone, while Sam's store still has a sync under way.
  const robin = await addMember(await alex.signIn(), 'member', 'Robin');
  await samPhone.session.begin(robin);
  assertHas(await samPhone.store.sync(), { phase: 'failed' });
  await samPhone.restart();
  await samPhone.store.sync();
  assert.deepEqual(problemsOn(samPhone), []);
  assert.equal(await robin.view(entry), undefined);
  await assertLikeFreshPhone(samPhone, robin);

  await samPhone.session.begin(await sam.signIn());
  await samPhone.restart();
  await samPhone.store.sync();
  assertHas(await robin.view(entry), { createdBy: sam.member.id });
});

test("a Wi-Fi portal's replies lose no Save and sign nobody out", async (t) => {
  const { sam, cash, samPhone } = await openCouple(t);
  await samPhone.save('entry', make.expense(cash));
  let answer;
  const portal = createServer((request, response) => {
    const [status, type, body] = answer(request.url);
    response.writeHead(status, { 'content-type': type, connection: 'close' }).end(body);
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  t.after(() => portal.close());

  const { device } = samPhone;
  const session = await openSession({ secrets: device.secrets, httpConfig: { proxy: false } });
  await session.setAddress(`http://127.0.0.1:${portal.address().port}`);
  await session.begin(sam);
  const store = await openStore(device, session);
  const page = (status) => [status, 'text/html', '<h1>Sign in</h1>'];
  const answers = [
    ...[200, 401, 403, 404, 511].map((status) => () => page(status)),
    () => [200, 'text/plain', 'OK'],
    () => [204, 'text/plain', ''],
    () => [200, 'application/json', '{"login":true}'],
    () => [403, 'application/json', '{"error":{"code":403,"message":"Blocked"}}'],
    (url) => (url === '/auth/refresh' ? [200, 'application/json', '{}'] : page(401)),
  ];
  for (answer of answers) {
    assert.match((await store.sync()).message, /Wi-Fi/);
    assert.equal(store.unsent().length, 1);
    assert.equal(session.accessToken(), sam.accessToken);
  }
});

test('the queue is encrypted at rest', async (t) => {
  const device = createDevice();
  const { cash, samPhone } = await openCouple(t, { device });
  await samPhone.save('entry', make.expense(cash, { shop: 'Jeweller' }));
  const [[, stored], ...others] = await device.storage.multiGet(await device.storage.getAllKeys());
  assert.deepEqual(others, []);
  assert.doesNotMatch(`${stored} ${Buffer.from(stored, 'hex')}`, /Jeweller|expense/);
});
