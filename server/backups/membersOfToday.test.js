import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp, lastingDatabase } from '../testing/backUp.js';
import { addMember, assertHas, bodyOf, createFamily, make, startTestServer } from '../testing/index.js';

async function startFamily(t) {
  const server = await startTestServer(t, await lastingDatabase());
  return { server, ...(await createFamily(server)) };
}

const pathOf = ({ member }) => `/household/members/${member.id}`;
const roleOf = async (person) => (await person.reload()).member.role;

test('after a restore, whoever was removed stays out with their own accounts, and roles stay', async (t) => {
  const { server, owner, admin, member, viewer } = await startFamily(t);
  const secret = await member.save('account', make.account('private'));
  const restore = await backUp(t, server);
  for (const person of [member, viewer]) bodyOf(await owner.request('DELETE', pathOf(person)));
  bodyOf(await owner.request('PATCH', pathOf(admin), { role: 'viewer' }));
  const { household, member: before } = await member.reload();

  await restore();
  const joint = await owner.save('account', make.account('shared'));
  assert.deepEqual([await member.view(joint), await viewer.view(joint)], [undefined, undefined]);
  assertHas(await member.view(secret), { householdId: household.id, ownerMemberId: before.id });
  assert.deepEqual([await roleOf(owner), await roleOf(admin)], ['owner', 'viewer']);
});

test('an owner who handed over to a newcomer and left is followed by the most senior member', async (t) => {
  const { server, owner, admin, member } = await startFamily(t);
  const restore = await backUp(t, server);
  const newcomer = await addMember(owner, 'admin');
  bodyOf(await owner.request('POST', '/household/transfer', { memberId: newcomer.member.id }));
  bodyOf(await owner.request('DELETE', pathOf(owner)));

  await restore();
  assert.deepEqual([await roleOf(admin), await roleOf(member)], ['owner', 'member']);
  assert.equal(admin.household.ownerId, admin.user.id);
  assert.notEqual((await owner.reload()).household.id, admin.household.id);
});

test('a household that was deleted since the backup comes back whole', async (t) => {
  const { server, owner, member } = await startFamily(t);
  const joint = await owner.save('account', make.account('shared'));
  const restore = await backUp(t, server);
  bodyOf(await owner.request('DELETE', '/household'));

  await restore();
  assertHas(await member.view(joint), { balance: '100.00' });
});
