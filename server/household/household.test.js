import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { createUser } from '../auth/users.js';
import { inTransaction } from '../sync/turns.js';
import {
  addMember,
  assertHas,
  assertRefused,
  bodyOf,
  createFamily,
  make,
  register,
  startTestServer,
} from '../testing/index.js';
import { joinHousehold } from './moves.js';

const HOUR = 3_600_000;
const server = await startTestServer({ after });

const redeem = (person, code) => person.request('POST', '/invites/redeem', { code });
const pathOf = (person) => `/household/members/${person.member.id}`;
const setRole = (by, person, role) => by.request('PATCH', pathOf(person), { role });

describe('a household', () => {
  test('starts with its owner and the starter categories', async () => {
    const person = await register(server, 'Alex');
    const { status, body } = await person.request('POST', '/household', {
      name: ' Home ',
      baseCurrency: 'EUR',
    });
    assert.equal(status, 201);
    assertHas(body.household, {
      name: 'Home',
      baseCurrency: 'EUR',
      givingYearStart: '01-01',
      ownerId: person.user.id,
    });
    assertHas(body.member, {
      householdId: body.household.id,
      displayName: 'Alex',
      role: 'owner',
      leftAt: null,
    });
    assertHas(await person.reload(), body);

    const categories = [...(await person.pull('category')).values()];
    const named = (name) => categories.find((category) => category.name === name);
    for (const name of ['Groceries', 'Fuel', 'Rent'])
      assertHas(named(name), { kind: 'expense', isGiving: false });
    assertHas(named('Salary'), { kind: 'income' });
    assertHas(named('Giving'), { isGiving: true });
    await person.save('category', { ...named('Fuel'), name: 'Petrol' });
  });

  test('a person has one at a time, even when asking twice at once', async () => {
    const person = await register(server);
    const create = () => person.request('POST', '/household', { name: 'Home', baseCurrency: 'USD' });
    const replies = await Promise.all([create(), create()]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  });

  test('without one, its routes are a 409', async () => {
    const person = await register(server);
    const routes = [
      ['GET', '/sync'],
      ['POST', '/sync', { changes: [] }],
      ['POST', '/invites', { role: 'member' }],
      ['DELETE', '/household'],
      ['GET', `/attachments/${randomUUID()}`],
    ];
    for (const route of routes) assertRefused(await person.request(...route), 409, 'no_household');
  });

  test('owner and admin change its settings, and everyone gets them', async () => {
    const { household, admin, member, viewer } = await createFamily(server);
    const { cursor } = await viewer.changesSince();
    const settings = { name: 'The Nest', baseCurrency: 'GBP', givingYearStart: '04-06' };
    assertRefused(await member.request('PATCH', '/household', settings), 403);
    for (const bad of [
      { name: ' ' },
      { baseCurrency: 'POUNDS' },
      { givingYearStart: '02-29' },
      { name: null },
    ]) {
      assertRefused(await admin.request('PATCH', '/household', bad), 422);
    }
    bodyOf(await admin.request('PATCH', '/household', { ...settings, ownerId: admin.user.id }));
    const { changes } = await viewer.changesSince(cursor);
    assert.deepEqual(changes, [
      { type: 'household', id: household.id, record: { ...household, ...settings } },
    ]);
  });
});

describe('roles', () => {
  test('owner and admin change them, but cannot touch the owner or make one', async () => {
    const { owner, admin, member, viewer } = await createFamily(server);
    const stranger = await (await register(server)).createHousehold();
    assertRefused(await setRole(member, viewer, 'member'), 403);
    assertRefused(await setRole(viewer, viewer, 'admin'), 403);
    assertRefused(await setRole(admin, owner, 'member'), 403);
    assertRefused(await setRole(owner, owner, 'admin'), 403);
    assertRefused(await setRole(owner, admin, 'owner'), 403);
    assertRefused(await setRole(owner, admin, 'boss'), 422);
    assertRefused(await setRole(owner, stranger, 'viewer'), 404);
    assertRefused(await admin.request('DELETE', pathOf(owner)), 403);
    assertRefused(await member.request('DELETE', pathOf(viewer)), 403);
    assertRefused(await admin.request('DELETE', '/household'), 403);

    bodyOf(await setRole(admin, member, 'viewer'));
    assertRefused(await member.trySave('account', make.account('shared')), 403);
    assertHas(await viewer.view(member.member), { role: 'viewer' });
  });

  test('the owner must hand over before leaving, and then is an admin', async () => {
    const { owner, admin, member } = await createFamily(server);
    const transfer = (by, to) => by.request('POST', '/household/transfer', { memberId: to.member.id });
    assertRefused(await owner.request('DELETE', pathOf(owner)), 409);
    assertRefused(await owner.request('DELETE', '/me', { password: owner.password }), 409);
    assertRefused(await transfer(admin, admin), 403);
    assertRefused(await transfer(owner, owner), 422);

    const replies = await Promise.all([transfer(owner, member), transfer(owner, member)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403]);
    assertHas((await owner.reload()).member, { role: 'admin' });
    assertHas((await member.reload()).member, { role: 'owner' });
    assertHas(member.household, { ownerId: member.user.id });
    assert.equal((await owner.request('DELETE', pathOf(owner))).status, 204);
  });
});

describe('invites', () => {
  test('owner and admin make them, for any role but owner', async () => {
    const { admin, member, viewer } = await createFamily(server);
    for (const person of [member, viewer]) {
      assertRefused(await person.request('POST', '/invites', { role: 'viewer' }), 403);
    }
    assertRefused(await admin.request('POST', '/invites', { role: 'owner' }), 403);
    const { status, body } = await admin.request('POST', '/invites', { role: 'viewer' });
    assert.equal(status, 201);
    assert.match(body.code, /^[2-9A-HJKMNP-Z]{8}$/);
    const stored = await server.db.selectFrom('invites').selectAll().execute();
    assert.ok(!JSON.stringify(stored).includes(body.code));

    const guest = await register(server);
    await guest.join(` ${body.code.slice(0, 4)}-${body.code.slice(4)} `.toLowerCase());
    assertHas(guest.member, { role: 'viewer', householdId: admin.household.id });
  });

  test('a newcomer gets the history that they may see', async () => {
    const owner = await (await register(server)).createHousehold();
    const shared = await owner.save(
      'entry',
      make.expense(await owner.save('account', make.account('shared'))),
    );
    await owner.save('entry', make.expense(await owner.save('account', make.account('private'))));
    const guest = await addMember(owner, 'admin');
    assert.deepEqual([...(await guest.pull('entry')).keys()], [shared.id]);
  });

  test('one works once, even in a race', async () => {
    const owner = await (await register(server)).createHousehold();
    const code = await owner.invite('member');
    const guests = await Promise.all([register(server), register(server), register(server)]);
    const replies = await Promise.all(guests.map((guest) => redeem(guest, code)));
    assert.deepEqual(replies.map(({ body }) => body.error?.code).sort(), [
      'invite_used',
      'invite_used',
      undefined,
    ]);
    assert.equal((await owner.pull('member')).size, 2);
  });

  test('one expires after 48 hours', async (t) => {
    const own = await startTestServer(t);
    const owner = await (await register(own)).createHousehold();
    const codes = [await owner.invite('member'), await owner.invite('member')];
    own.advanceClock(47.9 * HOUR);
    bodyOf(await redeem(await register(own), codes[0]));
    own.advanceClock(0.2 * HOUR);
    assertRefused(await redeem(await register(own), codes[1]), 410, 'invite_expired');
  });

  test('one dies when its maker is demoted or removed', async () => {
    const { owner, admin } = await createFamily(server);
    const first = await admin.invite('admin');
    bodyOf(await setRole(owner, admin, 'member'));
    bodyOf(await setRole(owner, admin, 'admin'));
    const second = await admin.invite('admin');
    assertRefused(await redeem(await register(server), first), 410);
    bodyOf(await owner.request('DELETE', pathOf(admin)));
    assertRefused(await redeem(admin, second), 410);
  });

  test('someone who shares a household must leave it first, and the code stays good', async () => {
    const { owner, member } = await createFamily(server);
    const other = await (await register(server)).createHousehold();
    const code = await other.invite('member');
    for (const person of [owner, member, other]) assertRefused(await redeem(person, code), 409);
    bodyOf(await redeem(await register(server), code));
  });

  test('ten wrong codes get a 429', async () => {
    const guest = await register(server);
    const replies = await Promise.all(Array.from({ length: 12 }, () => redeem(guest, 'WRONG234')));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(10).fill(404), 429, 429]);
  });

  test('a household holds 50 members', async () => {
    const owner = await (await register(server)).createHousehold();
    // Straight into the database, since hashing 49 passwords is slow.
    const transact = (task) => server.db.transaction().execute(task);
    const quietApp = { transact, clock: server.now, sockets: { dropUsers() {}, announce() {} } };
    for (let count = 1; count < 50; count++) {
      const user = await createUser(
        server.db,
        { email: `${randomUUID()}@example.com`, displayName: 'Guest' },
        0,
      );
      const code = await owner.invite('member');
      await inTransaction(quietApp, (work) => joinHousehold(work, user.id, owner.household.id, code));
    }
    const reply = await redeem(await register(server), await owner.invite('member'));
    assertRefused(reply, 422);
    assert.match(reply.body.error.message, /50/);
  });
});
