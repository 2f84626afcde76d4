import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  migrateDatabase,
} from '../../dev/database-admin';

/** Jest's global setup. Each worker copies this database. */
export default async function createTemplateDatabase() {
  const templateName = `pinekey_test_${process.pid}_${Date.now()}`;
  process.env.TEST_TEMPLATE_DATABASE = templateName;
  await createDatabaseIfMissing(templateName);
  migrateDatabase(buildDatabaseUrl(templateName));
}
