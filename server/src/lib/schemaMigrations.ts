import { sql } from 'kysely';
import { runner } from 'node-pg-migrate';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const MIGRATIONS_TABLE = 'migrations';

/** Applies the pending SQL files in one transaction. A failure is thrown and not logged. */
export async function runSchemaMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    logger: pino({ level: 'silent' }),
  });
}

async function listAppliedMigrationNames(database: Database): Promise<string[]> {
  const tables = await sql`SELECT 1 WHERE to_regclass(${MIGRATIONS_TABLE}) IS NOT NULL`.execute(
    database
  );
  if (tables.rows.length === 0) return [];

  const query = sql<{ name: string }>`SELECT name FROM ${sql.table(MIGRATIONS_TABLE)}`;
  const { rows } = await query.execute(database);
  return rows.map(({ name }) => name);
}

export async function listPendingMigrationNames(database: Database): Promise<string[]> {
  const appliedNames = await listAppliedMigrationNames(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
}
