import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runWithDatabase } from './lib/database';
import { listPendingMigrationNames, runSchemaMigrations } from './lib/schemaMigrations';
import { importGazetteer } from './modules/locations/gazetteer.service';

/** Applies pending migrations and loads the gazetteer. Idempotent. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runJobQueueMigrations({ connectionString: databaseUrl });
  await runSchemaMigrations(databaseUrl);
  await runWithDatabase(databaseUrl, importGazetteer);
}

/** Exits the process with one message when the database is unreachable or lacks a migration. */
export async function checkMigrations(databaseUrl: string): Promise<void> {
  try {
    const [pendingName] = await runWithDatabase(databaseUrl, listPendingMigrationNames);
    if (!pendingName) return;
    console.error(`The database lacks migration ${pendingName}. Run "npm run migrate" first.`);
  } catch (error) {
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(`Cannot read the database at DATABASE_URL (${cause}).`);
  }
  process.exit(1);
}
