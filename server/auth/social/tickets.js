// The steps of a sign-in wait in the database, since each may reach a different server.
import { createHash, randomBytes } from 'node:crypto';

export const sha256 = (text) => createHash('sha256').update(text).digest('hex');

export const randomToken = () => randomBytes(32).toString('base64url');

export async function keepTicket({ db, clock }, name, contents, lifeMs) {
  await db.deleteFrom('tickets').where('expiresAt', '<=', clock()).execute();
  await db
    .insertInto('tickets')
    .values({ key: sha256(name), contents: JSON.stringify(contents), expiresAt: clock() + lifeMs })
    .execute();
}

/** Gives a ticket's contents once, and after that undefined. */
export async function takeTicket({ db, clock }, name) {
  const ticket = await db
    .deleteFrom('tickets')
    .where('key', '=', sha256(name))
    .where('expiresAt', '>', clock())
    .returning('contents')
    .executeTakeFirst();
  return ticket && JSON.parse(ticket.contents);
}
