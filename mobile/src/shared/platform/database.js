import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { PHONE_SETTINGS } from '../storage/settings.js';

const NAME = 'household.db';

export const database = {
  async open(keyHex) {
    const opened = await openDatabaseAsync(NAME);
    // SQLCipher needs its key before any other statement. A raw key skips the slow derivation.
    await opened.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    return opened;
  },
  remove: () => deleteDatabaseAsync(NAME),
  settings: PHONE_SETTINGS,
};

/** A phone runs one copy of the app, so the database is always free. */
export const claimDatabase = async () => {};
