import { createFamily } from '../../server/testing/index.js';
import { openPhone, startApp } from './browser.js';
import { storageOf } from './signedIn.js';

/** A server with a household of `owner` (Alex), `admin` (Dana), `member` (Sam) and `viewer` (Kim). */
export async function startFamily(t, settings) {
  const server = await startApp(t, settings);
  return { server, ...(await createFamily(server)) };
}

/** A phone on which `person` is already signed in, open at `path`. */
export async function phoneOf(t, person, path = '/', options) {
  const { url } = person.server;
  const storageState = { cookies: [], origins: [{ origin: url, localStorage: [storageOf(person)] }] };
  const page = await openPhone(t, url, { storageState, ...options });
  await page.goto(path);
  return page;
}
