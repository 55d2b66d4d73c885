import { randomBytes } from 'node:crypto';

const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();

export async function up(db) {
  await db.schema
    .createTable('settings')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  await db
    .insertInto('settings')
    .values([
      { name: 'signingKey', value: randomBytes(32).toString('hex') },
      { name: 'epoch', value: randomBytes(8).toString('hex') },
    ])
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('recoveryHash', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('generation', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('guesses')
    .addColumn('key', 'text', primary)
    .addColumn('wrong', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('guessesByTime').on('guesses').column('resetsAt').execute();
}
