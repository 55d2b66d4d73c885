import formBody from '@fastify/formbody';
import { invalid, RuleError } from '#entities';
import { conflict } from '../../http/errors.js';
import { object, text } from '../../http/schemas.js';
import * as fields from '../fields.js';
import { publicUser } from '../users.js';
import { userOfIdentity } from './identities.js';
import { keepTicket, randomToken, sha256, takeTicket } from './tickets.js';

const CALLBACK = '/auth/social/callback';
const PHONE_RETURN = 'householdbudget://signed-in';
const VISIT_MS = 15 * 60_000;
const CODE_MS = 2 * 60_000;

const START = {
  summary: "Get a provider's sign-in page",
  replies: { 200: 'ProviderPage' },
  refusals: [429, 502],
  body: object({
    provider: text('The provider'),
    returnTo: text('The return address', 2048),
    challenge: {
      type: 'string',
      title: 'The challenge',
      description: 'the SHA-256 of a secret, in hex',
      pattern: '^[0-9a-f]{64}$',
    },
  }),
};
const FINISH = {
  summary: 'Trade the single-use code for tokens',
  replies: { 200: 'SignedIn' },
  refusals: [401, 409],
  body: object({ code: fields.secret('The code'), verifier: fields.secret('The verifier') }),
};

const TOO_LATE = 'This sign-in has expired or was already used. Go back to the app and try again.';

const openId = () => import('./openId.js');

export async function socialRoutes(app) {
  const { settings, sessions, limitGuesses } = app;
  const callbackUrl = () => settings.publicUrl + CALLBACK;
  const providerOf = (id) => settings.providers.find((provider) => provider.id === id);

  app.get(
    '/auth/social/providers',
    { schema: { summary: 'Who people can sign in with', replies: { 200: 'Providers' } } },
    async () => ({
      providers: settings.providers.map(({ id, name }) => ({ id, name })),
    }),
  );

  app.post('/auth/social/start', { schema: START }, async ({ body, ip, log }) => {
    const { returnTo, challenge } = body;
    const provider = providerOf(body.provider);
    if (!provider) throw invalid('provider', 'This server does not offer that way to sign in.');
    if (![PHONE_RETURN, `${settings.publicUrl}/sign-in`].includes(returnTo)) {
      throw invalid('returnTo', `Open the app at ${settings.publicUrl} to sign in with ${provider.name}.`);
    }
    const state = randomToken();
    // Each start stores a row, so it counts against its address as a wrong guess does.
    await limitGuesses({ kind: 'social', subject: state, address: ip }, () => null);
    const { authorize } = await openId();
    const { url, checks } = await authorize(provider, callbackUrl(), state).catch((error) => {
      log.warn({ err: error, provider: provider.id }, 'social_start_failed');
      throw new RuleError(
        502,
        'provider_unreachable',
        `${provider.name} cannot be reached. Try again later.`,
      );
    });
    await keepTicket(
      app,
      `state ${state}`,
      { providerId: provider.id, returnTo, challenge, checks },
      VISIT_MS,
    );
    return { url };
  });

  /** What the app is told about a provider's answer: a `code`, or an `error`. */
  async function outcomeOf(answer, { providerId, challenge, checks }, log) {
    if (/^(access_denied|user_cancelled_authorize)$/.test(answer.error)) return { error: 'cancelled' };
    try {
      const { identify } = await openId();
      const identity = await identify(providerOf(providerId), callbackUrl(), answer, checks);
      const code = randomToken();
      await keepTicket(app, `code ${code} ${challenge}`, identity, CODE_MS);
      return { code };
    } catch (error) {
      log.warn({ err: error, provider: providerId, refusal: error.error }, 'social_sign_in_failed');
      return { error: 'failed' };
    }
  }

  // Apple answers with a form, which no other route may accept.
  app.register(async (callback) => {
    await callback.register(formBody);
    callback.route({
      method: ['GET', 'POST'],
      url: CALLBACK,
      exposeHeadRoute: false,
      schema: {
        summary: 'Where a provider sends the browser back to',
        replies: { 303: 'BackToApp', 410: 'TooLate' },
      },
      async handler({ body, query, log }, reply) {
        const answer = body ?? query;
        const visit = typeof answer.state === 'string' && (await takeTicket(app, `state ${answer.state}`));
        if (!visit) return reply.status(410).type('text/plain; charset=utf-8').send(TOO_LATE);
        const outcome = await outcomeOf(answer, visit, log);
        return reply.redirect(`${visit.returnTo}?${new URLSearchParams(outcome)}`, 303);
      },
    });
  });

  app.post('/auth/social/finish', { schema: FINISH }, async ({ body }) => {
    const identity = await takeTicket(app, `code ${body.code} ${sha256(body.verifier)}`);
    if (!identity) throw new RuleError(401, 'wrong_credentials', TOO_LATE);
    const user = await userOfIdentity(app, identity).catch((error) => {
      if (error.code !== 'email_taken') throw error;
      throw conflict(
        error.code,
        'This email already has a sign-in here. Use the way that you first signed up.',
      );
    });
    return { ...(await sessions.start(user)), user: publicUser(user) };
  });
}
