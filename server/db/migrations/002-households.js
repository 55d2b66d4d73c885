import { sql } from 'kysely';

const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete('cascade');

async function createHouseholds(db) {
  // A household's name and members are records. This row is the one that its writers take turns on.
  await db.schema
    .createTable('households')
    .addColumn('id', 'text', primary)
    .addColumn('turn', 'bigint', required)
    .execute();

  // Current members only. `seq` is the last number given out in the member's feed.
  await db.schema
    .createTable('memberships')
    .addColumn('memberId', 'text', primary)
    .addColumn('userId', 'text', (column) => column.notNull().unique().references('users.id'))
    .addColumn('householdId', 'text', partOf('households.id'))
    .addColumn('seq', 'bigint', required)
    .execute();
  await db.schema.createIndex('membershipsByHousehold').on('memberships').column('householdId').execute();

  await db.schema
    .createTable('invites')
    .addColumn('codeHash', 'text', primary)
    .addColumn('householdId', 'text', partOf('households.id'))
    .addColumn('role', 'text', required)
    .addColumn('createdBy', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('usedAt', 'bigint')
    .execute();
  await db.schema.createIndex('invitesByHousehold').on('invites').column('householdId').execute();
}

// Links, feeds and photos point at a record by `key`, which grows, so new rows land together in their
// indexes. By uuid each would dirty a page of its own. Keys never leave the server.
async function createRecords(db, engine) {
  await db.schema
    .createTable('records')
    .addColumn('key', engine.serial, (column) => column.primaryKey())
    .addColumn('householdId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('data', 'text', required)
    .addUniqueConstraint('recordsById', ['householdId', 'id'])
    .execute();
  await db.schema
    .createIndex('recordsByType')
    .on('records')
    .columns(['householdId', 'type', 'key'])
    .execute();

  await db.schema
    .createTable('links')
    .addColumn('recordKey', 'bigint', required)
    .addColumn('targetId', 'text', required)
    .addColumn('householdId', 'text', required)
    .addPrimaryKeyConstraint('linksByRecord', ['recordKey', 'targetId'])
    .modifyEnd(engine.keyedTable)
    .execute();
  await db.schema.createIndex('linksByTarget').on('links').columns(['householdId', 'targetId']).execute();

  await db.schema
    .createTable('feed')
    .addColumn('memberId', 'text', required)
    .addColumn('recordKey', 'bigint', required)
    .addColumn('section', 'integer', required)
    .addColumn('seq', 'bigint', required)
    .addPrimaryKeyConstraint('feedByRecord', ['memberId', 'recordKey'])
    .modifyEnd(engine.keyedTable)
    .execute();
  await db.schema.createIndex('feedInOrder').on('feed').columns(['memberId', 'seq']).execute();
  await db.schema
    .createIndex('feedEssentials')
    .on('feed')
    .columns(['memberId', 'seq'])
    .where(sql.ref('section'), '=', 0)
    .execute();

  await db.schema
    .createTable('photos')
    .addColumn('recordKey', 'bigint', primary)
    .addColumn('contentType', 'text', required)
    .addColumn('bytes', engine.bytes, required)
    .execute();
}

/** Where socket.io's PostgreSQL adapter puts events that are too long for NOTIFY. */
const createSocketOverflow = (db) =>
  db.schema
    .createTable('socket_io_attachments')
    .addColumn('id', 'bigserial', primary)
    .addColumn('created_at', 'timestamptz', (column) => column.defaultTo(sql`now()`))
    .addColumn('payload', 'bytea')
    .execute();

export async function up(db, engine) {
  await createHouseholds(db);
  await createRecords(db, engine);
  if (engine.name === 'postgres') await createSocketOverflow(db);
}
