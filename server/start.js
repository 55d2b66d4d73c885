import { buildApp } from './app.js';
import { openDatabase } from './db/open.js';
import { settingsFrom } from './settings.js';

// How long requests under way get to finish when the server stops.
const GRACE_MS = 2000;

/** Starts the API, the socket and the web app on one address. See `settingsFrom` for the settings. */
export async function startServer(overrides = {}) {
  const settings = { ...settingsFrom(process.env), ...overrides };
  const database = await openDatabase(settings);
  let app;
  const close = async () => {
    const cutOff = setTimeout(() => app?.server.closeAllConnections(), GRACE_MS);
    await app?.close();
    clearTimeout(cutOff);
    await database.db.destroy();
  };
  try {
    app = await buildApp(database, settings);
    const url = await app.listen({ port: settings.port, host: settings.host });
    return { url, close, db: database.db, settings, routes: app.apiRoutes };
  } catch (error) {
    await close();
    throw error;
  }
}
