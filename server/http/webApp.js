import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import serveFiles from '@fastify/static';
import { notFound } from './errors.js';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

const cachingOf = (path) =>
  CONTENT_HASH.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache';

const isPageNavigation = ({ method, headers }) =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html');

/** Serves the web build, if there is one. The app does its own routing, so every page is its index.html. */
export async function webApp(app) {
  const { webDir } = app.settings;
  const isBuilt = Boolean(webDir) && existsSync(join(webDir, 'index.html'));
  if (isBuilt) {
    await app.register(serveFiles, {
      root: resolve(webDir),
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => reply.header('cache-control', cachingOf(path)),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && isPageNavigation(request)) return reply.sendFile('index.html');
    throw notFound('There is nothing at this address.');
  });
}
