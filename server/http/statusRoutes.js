import { selectSetting } from '../db/queries.js';

export async function statusRoutes(app) {
  app.get(
    '/health',
    { schema: { summary: 'Whether the database answers', replies: { 200: 'Health' } } },
    async () => {
      await selectSetting(app.db, 'epoch').execute();
      return { status: 'ok' };
    },
  );

  app.get(
    '/version',
    { schema: { summary: 'The newest version of the app', replies: { 200: 'Version' } } },
    async () => ({
      latest: app.settings.latestVersion,
      url: app.settings.updateUrl,
    }),
  );
}
