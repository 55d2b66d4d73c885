import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { attachmentRoutes } from './attachments/routes.js';
import { createGuessLimit } from './auth/guesses.js';
import { profileRoutes } from './auth/profileRoutes.js';
import { createSessions, requireSignIn } from './auth/sessions.js';
import { signInRoutes } from './auth/signInRoutes.js';
import { socialRoutes } from './auth/social/routes.js';
import { dailyBackups } from './backups/daily.js';
import { inviteRoutes } from './household/inviteRoutes.js';
import { householdRoutes } from './household/routes.js';
import { acceptOnlyJson } from './http/bodies.js';
import { describeError, replyWithError } from './http/errors.js';
import { CORS_OPTIONS, setSecurityHeaders } from './http/headers.js';
import { listRoutes } from './http/openApi.js';
import { VALIDATION_OPTIONS } from './http/schemas.js';
import { statusRoutes } from './http/statusRoutes.js';
import { webApp } from './http/webApp.js';
import { rateRoutes } from './rates/routes.js';
import { keepsBackups } from './settings.js';
import { syncRoutes } from './sync/routes.js';
import { openSockets } from './sync/sockets.js';

const REQUEST_TIMEOUT_MS = 300_000;

/** Routes reach `db`, `transact`, `settings`, `clock`, `sessions`, `limitGuesses` and `sockets` on the app. */
export async function buildApp({ db, transact, pool }, settings) {
  const app = Fastify({
    ...VALIDATION_OPTIONS,
    logger: { level: 'warn', stream: settings.logStream, serializers: { err: describeError } },
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  acceptOnlyJson(app);

  app.decorate('db', db);
  app.decorate('transact', transact);
  app.decorate('settings', settings);
  app.decorate('apiRoutes', []);
  app.decorate('clock', settings.clock);
  app.decorate('sessions', await createSessions(app));
  app.decorate('limitGuesses', createGuessLimit(app));
  app.decorate('sockets', await openSockets(app, pool));

  app.addHook('onRequest', setSecurityHeaders);
  await app.register(cors, CORS_OPTIONS);
  // Most replies hold one change, which takes longer to compress than to send.
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });

  if (keepsBackups(settings)) app.register(dailyBackups);
  app.register(webApp);
  app.register(async (api) => {
    api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
    listRoutes(api, app.apiRoutes);
    api.register(statusRoutes);
    api.register(signInRoutes);
    api.register(socialRoutes);
    api.register(signedInRoutes);
  });
  return app;
}

async function signedInRoutes(app) {
  requireSignIn(app);
  app.register(rateRoutes);
  app.register(profileRoutes);
  app.register(householdRoutes);
  app.register(inviteRoutes);
  app.register(syncRoutes);
  app.register(attachmentRoutes);
}
