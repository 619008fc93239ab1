import { migrateDatabase } from '@zaure/server/migrations';
import { registerProcessHandlers } from '@zaure/server/processHandlers';
import path from 'node:path';
import { seedDatabase } from '../seed/seed';
import { getPublicUrl, SERVER_PORT } from './addresses';
import {
  checkDatabaseServer,
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  getDatabaseName,
} from './databases';
import { DISABLED_SCHEDULE, startDevServer } from './devServer';

const storageConfig = {
  databaseUrl: DEV_DATABASE_URL,
  photoDirectory: path.join(import.meta.dirname, '../.data', getDatabaseName(DEV_DATABASE_URL)),
};

/** Seeds through a server on a private port, so SERVER_PORT opens only when the data is complete. */
async function seedIfEmpty(): Promise<void> {
  const seedServer = await startDevServer({
    ...storageConfig,
    periodicTaskSchedule: DISABLED_SCHEDULE,
  });
  const user = await seedServer.context.database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!user) {
    console.log('Seeding the empty database with sample data...');
    await seedDatabase(seedServer);
  }
  await seedServer.close();
}

await checkDatabaseServer();
await createDatabaseIfMissing(DEV_DATABASE_URL);
await migrateDatabase(DEV_DATABASE_URL);
await seedIfEmpty();

const publicUrl = getPublicUrl();
const server = await startDevServer({
  ...storageConfig,
  host: '0.0.0.0',
  port: SERVER_PORT,
  publicUrl,
});
registerProcessHandlers(server);
console.log(
  `Server ready at ${server.url} (from a phone: ${publicUrl}). Test logins: dev/README.md`
);
