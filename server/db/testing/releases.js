// For each release: its database, what two of its members pulled then, and the first one's phone with
// Saves waiting. Never remake one.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { temporaryFolder } from '../../testing/command.js';
import { Person, startTestServer } from '../../testing/index.js';
import { databaseFileIn } from '../sqlite.js';

export const RELEASES = readdirSync(new URL('.', import.meta.url)).flatMap(
  (name) => /^(.+)\.sqlite\.gz$/.exec(name)?.[1] ?? [],
);

export const fixtureOf = (release, kind) =>
  gunzipSync(readFileSync(new URL(`${release}.${kind}.gz`, import.meta.url)));

/** Starts today's server on a release's database. Gives its people, each with their `changes` and `cursor` of then. */
export async function openRelease(t, release) {
  const dataDir = temporaryFolder();
  writeFileSync(databaseFileIn(dataDir), fixtureOf(release, 'sqlite'));
  const server = await startTestServer(t, { dataDir });
  return Promise.all(
    JSON.parse(fixtureOf(release, 'json')).map((saved) => new Person(server, saved).signIn()),
  );
}
