import type { CalendarFetcher } from '@zaure/server/lib/calendarFetcher';
import { migrateDatabase } from '@zaure/server/migrations';
import { cp, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  checkDatabaseServer,
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseName,
} from './databases';
import { DISABLED_SCHEDULE, startDevServer, type DevServer } from './devServer';

function getPhotoDirectory(databaseUrl: string): string {
  return path.join(tmpdir(), getDatabaseName(databaseUrl));
}

function startServerOnDatabase(
  databaseUrl: string,
  calendarFetcher?: CalendarFetcher
): Promise<DevServer> {
  const config = {
    databaseUrl,
    photoDirectory: getPhotoDirectory(databaseUrl),
    periodicTaskSchedule: DISABLED_SCHEDULE,
    // The tests sign up thousands of users.
    passwordHashOptions: { memoryCost: 8, timeCost: 1 },
  };
  return startDevServer(config, calendarFetcher);
}

/** Drops a temporary database or template, with its photos. */
export async function deleteTemporaryData(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getPhotoDirectory(databaseUrl), { recursive: true, force: true });
}

/** Migrates and seeds a database for temporary servers to copy, and returns its URL. */
export async function createTemplateDatabase(
  seedData: (server: DevServer) => Promise<unknown>
): Promise<string> {
  await checkDatabaseServer();
  const templateUrl = await createTemporaryDatabase();
  await mkdir(getPhotoDirectory(templateUrl));
  await migrateDatabase(templateUrl);
  const server = await startServerOnDatabase(templateUrl);
  try {
    await seedData(server);
  } finally {
    await server.close();
  }
  return templateUrl;
}

/** Starts a dev server on its own copy of templateUrl. Closing the server deletes the copy. */
export async function startTemporaryServer(
  templateUrl: string,
  calendarFetcher?: CalendarFetcher
): Promise<DevServer> {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  await cp(getPhotoDirectory(templateUrl), getPhotoDirectory(databaseUrl), { recursive: true });
  const server = await startServerOnDatabase(databaseUrl, calendarFetcher);
  return {
    ...server,
    async close() {
      await server.close();
      await deleteTemporaryData(databaseUrl);
    },
  };
}
