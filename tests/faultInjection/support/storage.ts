import { createTemporaryDatabase, dropDatabase } from '@zaure/dev/server/databases';
import { runWithDatabase } from '@zaure/server/lib/database';
import { sql } from 'kysely';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The database and the photo directory that the current test file's servers share. */
export let storage: { databaseUrl: string; photoDirectory: string };

export async function createStorage() {
  storage = {
    databaseUrl: await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL),
    photoDirectory: await mkdtemp(path.join(tmpdir(), 'zaure-photos-')),
  };
}

export async function deleteStorage() {
  await dropDatabase(storage.databaseUrl);
  await rm(storage.photoDirectory, { recursive: true });
}

export async function queryRows(statement: string) {
  const { rows } = await runWithDatabase(storage.databaseUrl, (database) =>
    sql.raw(statement).execute(database)
  );
  return rows;
}

/** Terminates the connections to storage.databaseUrl, and to no other database. */
export function terminateDatabaseConnections() {
  return queryRows(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
  `);
}
