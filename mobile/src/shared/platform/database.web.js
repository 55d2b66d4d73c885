import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { BROWSER_SETTINGS } from '../storage/settings.js';

const NAME = 'household.db';
// A reloaded page lets go of its lock a moment after the new one asks for it.
const RELOAD_GRACE_MS = 1500;

export const database = {
  open: () => openDatabaseAsync(NAME),
  remove: () => deleteDatabaseAsync(NAME),
  settings: BROWSER_SETTINGS,
};

/** Only one tab can hold the database. Resolves when it is this one, and calls `onWait` if that takes time. */
export function claimDatabase(onWait) {
  if (!isSecureContext) {
    throw new Error(
      'A browser lets this app keep its data only over HTTPS or on localhost. Open it at such an address.',
    );
  }
  const timer = setTimeout(onWait, RELOAD_GRACE_MS);
  return new Promise((resolve) => {
    navigator.locks.request(NAME, () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
