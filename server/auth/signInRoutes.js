import { RuleError } from '#entities';
import { object, text } from '../http/schemas.js';
import { hashCode } from './codes.js';
import * as fields from './fields.js';
import { forgetGuesses } from './guesses.js';
import { passwordMatches } from './passwords.js';
import {
  createUser,
  findUser,
  newCredentials,
  normalEmail,
  publicUser,
  replaceCredentials,
} from './users.js';

const withRefreshToken = object({ refreshToken: fields.secret('The refresh token') });

const REGISTER = {
  summary: 'Sign up',
  replies: { 201: 'SignedUp' },
  refusals: [409],
  body: object({ email: fields.email, password: fields.newPassword, displayName: text('Your name') }),
};
const LOGIN = {
  summary: 'Sign in',
  replies: { 200: 'SignedIn' },
  refusals: [401, 429],
  body: object({ email: fields.email, password: fields.secret('The password') }),
};
const REFRESH = {
  summary: 'Get new tokens',
  replies: { 200: 'Tokens' },
  refusals: [401],
  body: withRefreshToken,
};
const LOGOUT = { summary: 'Sign this device out', replies: { 204: 'Done' }, body: withRefreshToken };
const RECOVER = {
  summary: 'Set a new password with the recovery code',
  replies: { 200: 'SignedUp' },
  refusals: [401, 429],
  body: object({
    email: fields.email,
    recoveryCode: fields.secret('The recovery code'),
    password: fields.newPassword,
  }),
};

const wrong = (what) => new RuleError(401, 'wrong_credentials', `The email or ${what} is not right.`);

export async function signInRoutes(app) {
  const { db, clock, sessions, sockets, limitGuesses } = app;

  const signIn = async (user) => ({ ...(await sessions.start(user)), user: publicUser(user) });

  function findUserWhoKnows(kind, { body, ip }, knowsSecret) {
    const email = normalEmail(body.email);
    return limitGuesses({ kind, subject: email, address: ip }, async () => {
      const user = await findUser(db, 'email', email);
      return (await knowsSecret(user)) ? user : null;
    });
  }

  app.post('/auth/register', { schema: REGISTER }, async ({ body }, reply) => {
    const { recoveryCode, hashes } = await newCredentials(body.password);
    const user = await createUser(
      db,
      { email: body.email, displayName: body.displayName, ...hashes },
      clock(),
    );
    reply.status(201);
    return { ...(await signIn(user)), recoveryCode };
  });

  app.post('/auth/login', { schema: LOGIN }, async (request) => {
    const user = await findUserWhoKnows('password', request, (found) =>
      passwordMatches(found?.passwordHash, request.body.password),
    );
    if (!user) throw wrong('password');
    return signIn(user);
  });

  app.post('/auth/refresh', { schema: REFRESH }, ({ body }) => sessions.refresh(body.refreshToken));

  app.post('/auth/logout', { schema: LOGOUT }, async ({ body }, reply) => {
    sockets.dropSessions(await sessions.end(body.refreshToken));
    return reply.status(204).send();
  });

  app.post('/auth/recover', { schema: RECOVER }, async (request) => {
    const codeHash = hashCode(request.body.recoveryCode);
    const user = await findUserWhoKnows('recovery', request, (found) => found?.recoveryHash === codeHash);
    if (!user) throw wrong('recovery code');
    const { recoveryCode, hashes } = await newCredentials(request.body.password);
    const ended = await replaceCredentials(db, user, hashes);
    if (!ended) throw wrong('recovery code');
    sockets.dropSessions(ended);
    await forgetGuesses(db, 'password', user.email);
    return { ...(await signIn({ ...user, ...hashes })), recoveryCode };
  });
}
