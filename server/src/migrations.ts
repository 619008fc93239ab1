import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runWithDatabase } from './lib/database';
import { runSchemaMigrations } from './lib/schemaMigrations';
import { importGazetteer } from './modules/locations/gazetteer.service';

/** Applies pending migrations and loads the gazetteer. Idempotent. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runJobQueueMigrations({ connectionString: databaseUrl });
  await runSchemaMigrations(databaseUrl);
  await runWithDatabase(databaseUrl, importGazetteer);
}
