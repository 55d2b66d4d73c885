export async function up(db) {
  await db.schema.alterTable('identities').addColumn('refreshToken', 'text').execute();
}
