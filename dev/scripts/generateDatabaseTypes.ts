// Writes the Kysely types of the migrated schema. A column comment of the form
// '@type <TypeScript type>' replaces the type that kysely-codegen infers for that column.
import { runSchemaMigrations } from '@zaure/server/lib/schemaMigrations';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { generate, PostgresDialect as CodegenDialect } from 'kysely-codegen';
import path from 'node:path';
import { Pool } from 'pg';
import { checkDatabaseServer, createTemporaryDatabase, dropDatabase } from '../server/databases';

async function readColumnTypes(database: Kysely<unknown>): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; type: string }>`
    SELECT attrelid::regclass || '.' || attname AS name, substring(description FROM '^@type (.*)') AS type
    FROM pg_description JOIN pg_attribute ON attrelid = objoid AND attnum = objsubid
    WHERE description LIKE '@type %'
  `.execute(database);
  return Object.fromEntries(rows.map(({ name, type }) => [name, type]));
}

await checkDatabaseServer();
const databaseUrl = await createTemporaryDatabase();
const pool = new Pool({ connectionString: databaseUrl });
const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
try {
  await runSchemaMigrations(databaseUrl);
  await generate({
    db: database,
    dialect: new CodegenDialect({ dateParser: 'string' }),
    camelCase: true,
    excludePattern: '(migrations|rate_limits|socket_io_attachments)',
    typeMapping: { int8: 'number' },
    overrides: { columns: await readColumnTypes(database) },
    outFile: path.join(import.meta.dirname, '../../server/src/lib/database.generated.ts'),
  });
} finally {
  await pool.end();
  await dropDatabase(databaseUrl);
}
