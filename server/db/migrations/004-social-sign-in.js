const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable('identities')
    .addColumn('issuer', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('identitiesKey', ['issuer', 'subject'])
    .execute();
  await db.schema.createIndex('identitiesByUser').on('identities').column('userId').execute();

  await db.schema
    .createTable('tickets')
    .addColumn('key', 'text', (column) => column.notNull().primaryKey())
    .addColumn('contents', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
