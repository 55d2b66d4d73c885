import { register } from './people.js';

/** Signs someone up and brings them into the household of `inviter`. */
export async function addMember(inviter, role, displayName) {
  const person = await register(inviter.server, displayName);
  return person.join(await inviter.invite(role));
}

/** A USD household with one person in each role. */
export async function createFamily(server) {
  const owner = await (await register(server, 'Alex')).createHousehold();
  return {
    household: owner.household,
    owner,
    admin: await addMember(owner, 'admin', 'Dana'),
    member: await addMember(owner, 'member', 'Sam'),
    viewer: await addMember(owner, 'viewer', 'Kim'),
  };
}
