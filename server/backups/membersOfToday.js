// A restore takes the money back in time. It must not let in someone who has left, or give back a role.
import { Kysely, sql } from 'kysely';
import { ROLES } from '#entities';
import { migrate } from '../db/migrate.js';
import { connect, TRAITS } from '../db/sqlite.js';
import { removeMember } from '../household/moves.js';
import { Books } from '../sync/Books.js';

const nobodyIsListening = { announce() {}, disconnect() {} };

/** Whoever stays takes today's role, and the most senior of them owns it, since today's owner may be new. */
async function giveRoles(books, staying) {
  const [owner] = staying.toSorted((a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role));
  const roles = new Map([...staying, { ...owner, role: 'owner' }].map(({ id, role }) => [id, role]));
  for (const member of books.members) {
    books.ledger.put({ type: 'member', record: { ...member, role: roles.get(member.id) ?? 'member' } });
  }
  books.ledger.put({ type: 'household', record: { ...(await books.household()), ownerId: owner.userId } });
  await books.save();
}

async function updateHousehold(work, id, { membersByUser, householdIds }) {
  const books = await Books.open(work, id);
  const stays = (member) => membersByUser.get(member.userId)?.id === member.id;
  const staying = books.members.filter(stays).map(({ userId }) => membersByUser.get(userId));
  // A household that has gone since comes back whole, which may be why it is being restored.
  if (staying.length === 0) return;
  await giveRoles(books, staying);

  for (const member of books.members.filter((each) => !stays(each))) {
    const today = membersByUser.get(member.userId);
    // Under today's ids, their phone knows its own household and offers what they have recorded there.
    const isOwn = today?.role === 'owner' && !householdIds.includes(today.householdId);
    const ids = isOwn ? [today.householdId, today.id] : [];
    await removeMember(work, await Books.open(work, id), member, ids);
  }
}

/** Gives the households of the database in `dataDir` the roles and departures of today's `members`. */
export async function bringMembersUpToDate(dataDir, members, now) {
  const db = new Kysely({ dialect: connect({ dataDir }).dialect });
  try {
    await migrate(db, TRAITS, () => {});
    await db.transaction().execute(async (trx) => {
      const householdIds = (await trx.selectFrom('households').select('id').execute()).map(({ id }) => id);
      const membersByUser = new Map(members.map((member) => [member.userId, member]));
      for (const id of householdIds) {
        await updateHousehold({ trx, now, ...nobodyIsListening }, id, { membersByUser, householdIds });
      }
    });
    // Only the one file is moved, and closing would not say if the log failed to reach it.
    await sql`pragma journal_mode = DELETE`.execute(db);
  } finally {
    await db.destroy();
  }
}
