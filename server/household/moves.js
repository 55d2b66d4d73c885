// Every way into and out of a household. Each runs in one transaction, so a person is never in two or half moved.
import { randomUUID as newId } from 'node:crypto';
import {
  checkMayLeave,
  foundHousehold,
  invalid,
  leaveBehind,
  LIMITS,
  newMember,
  rowsBroughtBy,
  rowsTakenBy,
  starterCategories,
} from '#entities';
import { copyPhotos, deletePhotos } from '../attachments/photos.js';
import { notSignedIn } from '../auth/sessions.js';
import { lockUser } from '../auth/users.js';
import { conflict } from '../http/errors.js';
import { Books } from '../sync/Books.js';
import { wrongHousehold } from '../sync/turns.js';
import { expireInvitesOf, spendInvite } from './invites.js';

/** Locks a person, their household if they have one, and the household `otherId`. */
async function lockPerson(work, userId, otherId) {
  const user = await lockUser(work.trx, userId);
  if (!user) throw notSignedIn();
  const membership = await work.trx
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  const opened = new Map();
  // Always in the same order, or two people joining each other would each wait for the other.
  for (const id of [...new Set([membership?.householdId, otherId])].filter(Boolean).sort()) {
    opened.set(id, await Books.open(work, id));
  }
  const own = opened.get(membership?.householdId);
  const self = own?.members.find(({ id }) => id === membership.memberId);
  if (own && !self) throw wrongHousehold();
  return { user, own, self, other: opened.get(otherId) };
}

async function moveIn(books, member, rows) {
  books.ledger.put({ type: 'member', record: member });
  for (const row of rows) books.ledger.put(row);
  await books.save();
  await books.admit(member);
}

export async function createHousehold(work, userId, details) {
  const { user, own } = await lockPerson(work, userId);
  if (own) throw conflict('already_in_household', 'You are already in a household.');
  const { household, member } = foundHousehold(user, details, { newId, now: work.now });
  await moveIn(await Books.create(work, household), member, starterCategories(member, newId));
  return { household, member };
}

export async function joinHousehold(work, userId, householdId, code) {
  const { user, own, self, other: joined } = await lockPerson(work, userId, householdId);
  const { role } = await spendInvite(work, code);
  if (own === joined) throw conflict('already_in_household', 'You are already in this household.');
  if (own?.members.length > 1) {
    throw conflict('already_in_household', 'Leave your household before you join another.');
  }
  if (joined.members.length >= LIMITS.members) {
    throw invalid('code', `A household can have at most ${LIMITS.members} members.`, 'household_full');
  }

  const member = newMember({ id: newId(), householdId, user, role, now: work.now });
  if (own) await bringAlong(work, own, joined, { from: self, to: member });
  else await moveIn(joined, member, []);
  return { household: await joined.household(), member };
}

async function bringAlong({ trx }, own, joined, { from, to }) {
  const { rows, formerIds } = await rowsBroughtBy(own.ledger, joined.ledger, { from, to, newId });
  await own.dismiss(from);
  await moveIn(joined, to, rows);
  await copyPhotos(trx, rows, { from: own.store, to: joined.store, formerIdOf: (id) => formerIds.get(id) });
  await own.destroy();
}

async function dismiss(work, books, member) {
  await books.dismiss(member);
  await expireInvitesOf(work.trx, member);
  work.disconnect(member.userId);
}

/**
 * Moves a member to a new household of their own, with their belongings. The old records are not touched.
 * `ids` may give the id of that household and theirs in it.
 */
async function rehouse(work, books, leaver, ids = []) {
  const { userId, displayName } = leaver;
  const name = [...`${displayName}'s household`].slice(0, LIMITS.nameLength).join('');
  const details = { ...(await books.household()), name };
  const unusedIds = [...ids];
  const { household, member } = foundHousehold({ id: userId, displayName }, details, {
    newId: () => unusedIds.shift() ?? newId(),
    now: work.now,
  });
  const rows = await rowsTakenBy(books.ledger, leaver, member);

  await dismiss(work, books, leaver);
  const own = await Books.create(work, household);
  await moveIn(own, member, rows);
  await copyPhotos(work.trx, rows, { from: books.store, to: own.store });
}

/** Clears what was a dismissed member's own out of a household that goes on. */
async function clearOut({ trx, now }, books, leaver) {
  const { ledger, store, members } = books;
  await leaveBehind(ledger, leaver, { heir: members.find(({ role }) => role === 'owner'), now });
  await books.save();

  const idsOf = (test) =>
    ledger
      .changedRows()
      .filter(test)
      .map(({ record }) => record.id);
  const withoutPhoto = idsOf(({ type, record }) => type === 'entry' && !record.attachmentPath);
  await deletePhotos(trx, withoutPhoto.map(store.keyOf));
  const memberIds = members.map(({ id }) => id);
  await store.purge(
    idsOf((row) => row.departed),
    memberIds,
  );
}

export async function removeMember(work, books, leaver, ids) {
  await rehouse(work, books, leaver, ids);
  await clearOut(work, books, leaver);
}

export async function deleteHousehold(work, books) {
  for (const member of [...books.members]) await rehouse(work, books, member);
  await books.destroy();
}

export async function erasePerson(work, userId) {
  const { own, self } = await lockPerson(work, userId);
  if (own) {
    const isAlone = own.members.length === 1;
    if (!isAlone) checkMayLeave(self);
    await dismiss(work, own, self);
    await (isAlone ? own.destroy() : clearOut(work, own, self));
  }
  await work.trx.deleteFrom('users').where('id', '=', userId).execute();
  work.disconnect(userId);
}
