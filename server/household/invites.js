import { RuleError } from '#entities';
import { hashCode, randomCode } from '../auth/codes.js';
import { notFound } from '../http/errors.js';

const CODE_LENGTH = 8;
const LIFETIME_MS = 48 * 3_600_000;

export async function createInvite({ trx, now }, maker, role) {
  const code = randomCode(CODE_LENGTH);
  const expiresAt = now + LIFETIME_MS;
  await trx
    .insertInto('invites')
    .values({
      codeHash: hashCode(code),
      householdId: maker.householdId,
      role,
      createdBy: maker.id,
      expiresAt,
    })
    .execute();
  return { code, expiresAt: new Date(expiresAt).toISOString() };
}

export const findInvite = (db, code) =>
  db.selectFrom('invites').selectAll().where('codeHash', '=', hashCode(code)).executeTakeFirst();

export const unknownInvite = () => notFound('That code was not found. Check it and try again.');

/** Uses an invite up and gives it. Its household must be locked, which is what makes it single-use. */
export async function spendInvite({ trx, now }, code) {
  const invite = await findInvite(trx, code);
  if (!invite) throw unknownInvite();
  if (invite.usedAt)
    throw new RuleError(410, 'invite_used', 'That code has already been used. Ask for a new one.');
  if (invite.expiresAt <= now)
    throw new RuleError(410, 'invite_expired', 'That code has expired. Ask for a new one.');
  await trx.updateTable('invites').set({ usedAt: now }).where('codeHash', '=', invite.codeHash).execute();
  return invite;
}

/** For someone who may no longer invite. Otherwise they could let themselves back in with an old code. */
export const expireInvitesOf = (trx, member) =>
  trx
    .updateTable('invites')
    .set({ expiresAt: 0 })
    .where('householdId', '=', member.householdId)
    .where('createdBy', '=', member.id)
    .execute();
