import { invalid, LIMITS } from '#entities';
import { upsert } from '../../db/queries.js';
import * as fields from '../fields.js';
import { createUser } from '../users.js';

const EMAIL = new RegExp(fields.email.pattern, 'u');

function displayNameOf({ name, email }) {
  const printable = typeof name === 'string' && name.replace(/[\p{Cc}\p{Cs}]/gu, '').trim();
  return [...(printable || email.split('@')[0])].slice(0, LIMITS.nameLength).join('');
}

const knownUser = (trx, { issuer, subject }) =>
  trx
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();

function newUser(trx, identity, now) {
  const { email } = identity;
  if (typeof email !== 'string' || !EMAIL.test(email)) {
    throw invalid('email', 'The provider did not share your email. Allow that, or sign up with a password.');
  }
  return createUser(trx, { email, displayName: displayNameOf(identity) }, now);
}

/**
 * The user behind an identity, made on its first sign-in. An email that someone already uses is
 * refused and never linked: a provider can claim any email.
 */
export const userOfIdentity = ({ db, clock }, identity) =>
  db.transaction().execute(async (trx) => {
    const { issuer, subject, refreshToken = null } = identity;
    const user = (await knownUser(trx, identity)) ?? (await newUser(trx, identity, clock()));
    const row = { issuer, subject, userId: user.id, refreshToken };
    await upsert(trx, 'identities', row, ['issuer', 'subject'], ['refreshToken']).execute();
    return user;
  });
