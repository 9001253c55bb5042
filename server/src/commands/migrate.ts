import {migrateDatabase} from '../db/migrate.ts';
import {assertDatabaseReachable} from '../db/startupChecks.ts';
import {runDatabaseCommand} from './runDatabaseCommand.ts';

await runDatabaseCommand(async ({databaseUrl, pool, logger}) => {
  await assertDatabaseReachable(pool);
  await migrateDatabase(databaseUrl, logger);
  console.log('The database is up to date.');
});
