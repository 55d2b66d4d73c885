import { checkIsManager, checkMayGrant, ROLES } from '#entities';
import { secret } from '../auth/fields.js';
import { object, oneOf } from '../http/schemas.js';
import { inHousehold, inTransaction } from '../sync/turns.js';
import { createInvite, findInvite, unknownInvite } from './invites.js';
import { joinHousehold } from './moves.js';

const INVITE = {
  summary: 'Make a single-use invite code',
  replies: { 201: 'Invite' },
  refusals: [403, 409],
  body: object({ role: oneOf('The role', ROLES) }),
};
const REDEEM = {
  summary: 'Join a household with a code',
  replies: { 200: 'Membership' },
  refusals: [404, 409, 410, 429],
  body: object({ code: secret('The code') }),
};

export async function inviteRoutes(app) {
  app.post('/invites', { schema: INVITE }, async ({ caller, body }, reply) => {
    const invite = await inHousehold(app, caller, (_books, self, work) => {
      checkIsManager(self, 'invite someone');
      checkMayGrant(body.role);
      return createInvite(work, self, body.role);
    });
    return reply.status(201).send(invite);
  });

  app.post('/invites/redeem', { schema: REDEEM }, async ({ caller, body, ip }) => {
    const guess = { kind: 'invite', subject: caller.userId, address: ip };
    const invite = await app.limitGuesses(guess, () => findInvite(app.db, body.code));
    if (!invite) throw unknownInvite();
    return inTransaction(app, (work) => joinHousehold(work, caller.userId, invite.householdId, body.code));
  });
}
