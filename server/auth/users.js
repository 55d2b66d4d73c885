import { randomUUID } from 'node:crypto';
import { conflict } from '../http/errors.js';
import { hashCode, newRecoveryCode } from './codes.js';
import { hashPassword } from './passwords.js';

export const normalEmail = (email) => email.trim().normalize('NFC').toLowerCase();

/** What a person is told about themselves. Someone who signs in through a provider may have no password. */
export const publicUser = ({ id, email, displayName, passwordHash }) => ({
  id,
  email,
  displayName,
  hasPassword: Boolean(passwordHash),
});

export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** The columns that store a password and the fresh recovery code that comes with it. */
export async function newCredentials(password) {
  const recoveryCode = newRecoveryCode();
  const hashes = { passwordHash: await hashPassword(password), recoveryHash: hashCode(recoveryCode) };
  return { recoveryCode, hashes };
}

export async function createUser(db, { email, displayName, ...hashes }, now) {
  const user = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: normalEmail(email),
      displayName: displayName.trim(),
      createdAt: now,
      ...hashes,
    })
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw conflict('email_taken', 'Someone has already signed up with this email. Sign in instead.');
  return user;
}

/**
 * Sets a new password and ends the person's sessions, all but `keptSessionId`. Returns the ids of those,
 * or null if the credentials have changed since `user` was read: a recovery code works once, even in a race.
 */
export const replaceCredentials = (db, user, hashes, keptSessionId = '') =>
  db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set(hashes)
      .where('id', '=', user.id)
      .where('recoveryHash', user.recoveryHash ? '=' : 'is', user.recoveryHash)
      .executeTakeFirst();
    if (!numUpdatedRows) return null;
    const ended = await trx
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('id', '!=', keptSessionId)
      .returning('id')
      .execute();
    return ended.map(({ id }) => id);
  });

/** Makes a person's other requests to sign in, create, join or erase wait. Gives the user, if they still exist. */
export const lockUser = (trx, id) =>
  trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
