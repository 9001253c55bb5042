import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database/localDatabase.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {createLogger} from '../../src/logger.ts';

/** Migrates one database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const templateUrl = getDatabaseUrl(`foyer_test_template_${process.pid}`);
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl, createLogger('silent'));
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
