import { runner } from 'node-pg-migrate';
import path from 'node:path';
import { pino } from 'pino';

/** Applies the pending SQL files in one transaction. A failure is thrown and not logged. */
export async function runSchemaMigrations(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    logger: pino({ level: 'silent' }),
  });
}
