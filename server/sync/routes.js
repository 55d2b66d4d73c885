import { applyChanges, LIMITS, RuleError } from '#entities';
import { object } from '../http/schemas.js';
import { checkCursor, pull } from './pull.js';
import { checkHasHousehold, inHousehold, wrongHousehold } from './turns.js';

const DEFAULT_PAGE = 1000;

const CURSOR = { title: 'The cursor', description: 'one that an earlier pull gave' };

const PULL = {
  summary: 'What has changed for the reader since a cursor',
  replies: { 200: 'Page' },
  refusals: [409],
  querystring: object(
    {},
    {
      since: CURSOR,
      limit: {
        type: 'string',
        title: 'The limit',
        description: 'a whole number above zero',
        pattern: '^([1-9]\\d*)?$',
      },
    },
  ),
};

const PUSH = {
  summary: 'Apply a list of changes, all or nothing',
  replies: { 200: 'Results' },
  refusals: [403, 409],
  body: object(
    { changes: { type: 'array', title: 'The changes', description: 'a list' } },
    {
      householdId: { type: 'string', nullable: true, title: 'The household', description: 'an id' },
      since: { type: 'string', nullable: true, ...CURSOR },
    },
  ),
};

export async function syncRoutes(app) {
  app.get('/sync', { schema: PULL }, async ({ caller, query }, reply) => {
    checkHasHousehold(caller);
    const limit = Math.min(Number(query.limit || DEFAULT_PAGE), LIMITS.changesPerPull);
    const page = await pull(app, caller, query.since, limit);
    return reply.type('application/json; charset=utf-8').send(page);
  });

  app.post('/sync', { schema: PUSH, bodyLimit: LIMITS.bytesPerPush }, async ({ caller, body }) => {
    if (body.changes.length > LIMITS.changesPerPush) {
      throw new RuleError(
        413,
        'too_many_changes',
        `Send at most ${LIMITS.changesPerPush} changes at a time.`,
      );
    }
    return inHousehold(app, caller, async (books, writer, { trx, now }) => {
      if ((body.householdId ?? books.id).toLowerCase() !== books.id) throw wrongHousehold();
      // After a restore, an account that the phone takes for only-me may be shared again.
      if (body.since) await checkCursor(trx, writer.id, body.since);
      const results = await applyChanges(books.ledger, body.changes, { writer, now });
      await books.save();
      return { results };
    });
  });
}
