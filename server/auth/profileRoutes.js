import { invalid, RuleError } from '#entities';
import { erasePerson } from '../household/moves.js';
import { object } from '../http/schemas.js';
import { readMembership } from '../sync/Books.js';
import { inTransaction } from '../sync/turns.js';
import * as fields from './fields.js';
import { passwordMatches } from './passwords.js';
import { notSignedIn } from './sessions.js';
import { providerTokensOf, revokeProviderTokens } from './social/revocation.js';
import { findUser, newCredentials, publicUser, replaceCredentials } from './users.js';

// Optional, because someone who signs in through a provider may have none.
const currentPassword = { password: fields.secret('Your current password') };

const CHANGE_PASSWORD = {
  summary: 'Change password, and sign other devices out',
  replies: { 200: 'RecoveryCode' },
  refusals: [403, 429],
  body: object({ newPassword: fields.newPassword }, currentPassword),
};
const ERASE = {
  summary: "Erase the sign-in and the person's own data",
  replies: { 204: 'Done' },
  refusals: [403, 409, 429],
  body: object({}, currentPassword),
};

// Not a 401, which tells the app that its session has expired.
const wrongPassword = () => new RuleError(403, 'wrong_password', 'That password is not right.', 'password');

export async function profileRoutes(app) {
  const { db, sockets, limitGuesses } = app;

  async function userOf({ caller }) {
    const user = await findUser(db, 'id', caller.userId);
    if (!user) throw notSignedIn();
    return user;
  }

  async function userWhoGavePassword(request) {
    const user = await userOf(request);
    if (!user.passwordHash) return user;
    const { password } = request.body;
    if (password === undefined) throw invalid('password', 'Enter your current password.');
    const guess = { kind: 'password', subject: user.email, address: request.ip };
    if (!(await limitGuesses(guess, () => passwordMatches(user.passwordHash, password))))
      throw wrongPassword();
    return user;
  }

  app.get(
    '/me',
    { schema: { summary: 'Who is signed in, and in which household', replies: { 200: 'Me' } } },
    async (request) => ({
      user: publicUser(await userOf(request)),
      ...(await readMembership(db, request.caller)),
    }),
  );

  app.post('/me/password', { schema: CHANGE_PASSWORD }, async (request) => {
    const user = await userWhoGavePassword(request);
    const { recoveryCode, hashes } = await newCredentials(request.body.newPassword);
    const ended = await replaceCredentials(db, user, hashes, request.caller.sessionId);
    if (!ended) throw wrongPassword();
    sockets.dropSessions(ended);
    return { recoveryCode };
  });

  app.delete('/me', { schema: ERASE }, async (request, reply) => {
    const user = await userWhoGavePassword(request);
    const tokens = await providerTokensOf(db, user.id);
    await inTransaction(app, (work) => erasePerson(work, user.id));
    void revokeProviderTokens(app, tokens);
    return reply.status(204).send();
  });
}
