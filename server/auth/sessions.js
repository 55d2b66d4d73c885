// A session is one signed-in device. Its tokens only name it: whether it still stands, and the
// person's household, are read from the database each time.
import { randomUUID, subtle } from 'node:crypto';
import { jwtVerify } from 'jose/jwt/verify';
import { SignJWT } from 'jose/jwt/sign';
import { LruMap } from 'toad-cache';
import { RuleError } from '#entities';
import { compiledOnce } from '../db/compiledOnce.js';
import { selectSetting } from '../db/queries.js';
import { lockUser } from './users.js';

const ACCESS_SECONDS = 3600;
const IDLE_SESSION_MS = 180 * 86_400_000;
const TOKENS_KEPT = 10_000;

export const notSignedIn = () => new RuleError(401, 'not_signed_in', 'Please sign in again.');

const readCaller = compiledOnce((db, sessionId) =>
  db
    .selectFrom('sessions')
    .leftJoin('memberships', 'memberships.userId', 'sessions.userId')
    .select(['sessions.id as sessionId', 'sessions.userId', 'householdId', 'memberId', 'seq'])
    .select(selectSetting(db, 'epoch').as('epoch'))
    .where('sessions.id', '=', sessionId),
);

async function loadSigningKey(db) {
  const { value } = await selectSetting(db, 'signingKey').executeTakeFirstOrThrow();
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', Buffer.from(value, 'hex'), algorithm, false, ['sign', 'verify']);
}

export async function createSessions({ db, clock }) {
  const key = await loadSigningKey(db);

  const sign = (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(key);

  const claimsOf = (token, audience) =>
    jwtVerify(token, key, { audience, algorithms: ['HS256'], currentDate: new Date(clock()) }).then(
      ({ payload }) => payload,
      () => null,
    );

  // Checking a signature takes longer than all the rest of a pull that finds nothing new.
  const verified = new LruMap(TOKENS_KEPT);
  async function accessClaimsOf(token) {
    const claims = verified.get(token) ?? (await claimsOf(token, 'access'));
    if (!claims || claims.exp * 1000 <= clock()) throw notSignedIn();
    verified.set(token, claims);
    return claims;
  }

  async function tokensOf({ id, generation }) {
    const iat = Math.floor(clock() / 1000);
    return {
      accessToken: await sign({ aud: 'access', sid: id, iat, exp: iat + ACCESS_SECONDS }),
      refreshToken: await sign({ aud: 'refresh', sid: id, generation }),
    };
  }

  return {
    /** Signs a device in as a row of `users`, and gives its `accessToken` and `refreshToken`. */
    async start({ id: userId, passwordHash }) {
      const session = { id: randomUUID(), userId, generation: 0, expiresAt: clock() + IDLE_SESSION_MS };
      await db.transaction().execute(async (trx) => {
        // A password that was changed while it was being checked must not leave a session behind.
        const user = await lockUser(trx, userId);
        if (!user || user.passwordHash !== passwordHash) throw notSignedIn();
        await trx
          .deleteFrom('sessions')
          .where('userId', '=', userId)
          .where('expiresAt', '<', clock())
          .execute();
        await trx.insertInto('sessions').values(session).execute();
      });
      return tokensOf(session);
    },

    /** A refresh token gives the same successor until that one is used, so a lost reply can be asked for again. */
    async refresh(refreshToken) {
      const claims = await claimsOf(refreshToken, 'refresh');
      if (!claims) throw notSignedIn();
      const next = claims.generation + 1;
      const session = await db
        .updateTable('sessions')
        .set({ generation: next, expiresAt: clock() + IDLE_SESSION_MS })
        .where('id', '=', claims.sid)
        .where('generation', '<=', next)
        .where('expiresAt', '>', clock())
        .returning(['id', 'generation'])
        .executeTakeFirst();
      if (!session) throw notSignedIn();
      return tokensOf(session);
    },

    /** Gives the ids of the sessions that it ended: one, or none. */
    async end(refreshToken) {
      const claims = await claimsOf(refreshToken, 'refresh');
      if (!claims) return [];
      await db.deleteFrom('sessions').where('id', '=', claims.sid).execute();
      return [claims.sid];
    },

    /** Gives `{ sessionId, userId, epoch }`, and `{ householdId, memberId, seq }`, which are null outside a household. */
    async callerOf(accessToken) {
      const [caller] = await readCaller(db, (await accessClaimsOf(accessToken)).sid);
      if (!caller) throw notSignedIn();
      return caller;
    },
  };
}

/** Sets `request.caller` on every route of `app`, before any body is read. */
export function requireSignIn(app) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    request.caller = await app.sessions.callerOf(token);
  });
}
