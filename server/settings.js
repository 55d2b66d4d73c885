import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { socialSettingsFrom } from './auth/social/settings.js';

export const VERSION = JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version;

function portOf(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}

function switchOf(name, text) {
  const word = text.trim().toLowerCase();
  if (word !== 'on' && word !== 'off') throw new Error(`${name} must be "on" or "off", not "${text}".`);
  return word === 'on';
}

function bankUrlOf(name, text) {
  const url = text.trim();
  if (url && !(/^https?:\/\//i.test(url) && URL.canParse(url))) {
    throw new Error(`${name} must be an http or https address, or empty, not "${text}".`);
  }
  return url;
}

/** Every setting of the server, from the environment. `startServer` takes any of them as an override. */
export const settingsFrom = (env) => ({
  port: portOf(env.PORT?.trim() || '4100'),
  host: env.HOST || '127.0.0.1',
  dataDir: env.DATA_DIR || envPaths('household-budget', { suffix: '' }).data,
  isDataDirChosen: Boolean(env.DATA_DIR),
  databaseUrl: env.DATABASE_URL || null,
  inMemory: false,
  rateLimits: switchOf('RATE_LIMITS', env.RATE_LIMITS || 'on'),
  trustProxy: env.TRUST_PROXY || false,
  ecbUrl: bankUrlOf('ECB_URL', env.ECB_URL ?? 'https://www.ecb.europa.eu/stats/eurofxref'),
  nbpUrl: bankUrlOf('NBP_URL', env.NBP_URL ?? 'https://api.nbp.pl/api'),
  latestVersion: env.LATEST_VERSION || VERSION,
  updateUrl: env.UPDATE_URL || null,
  ...socialSettingsFrom(env),
  webDir: fileURLToPath(new URL('../mobile/dist', import.meta.url)),
  logStream: process.stderr,
  clock: () => Date.now(),
});

/** A server on PostgreSQL may have no disk of its own, so it keeps backups only when given a folder. */
export const keepsBackups = ({ databaseUrl, isDataDirChosen, inMemory }) =>
  databaseUrl ? isDataDirChosen : !inMemory;
