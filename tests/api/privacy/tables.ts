import { sql } from 'kysely';
import { testServer } from '../support/testServer';

/** Every table of the product's schema, except the record of applied migrations. */
export async function listTableNames() {
  const { rows } = await sql<{ tablename: string }>`
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations' ORDER BY tablename
  `.execute(testServer.context.database);
  return rows.map(({ tablename }) => tablename);
}

/** The tables in which any column of any row matches `pattern`, ignoring case. */
export async function listTablesMatching(pattern: string) {
  const tableNames = [];
  for (const tableName of await listTableNames()) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.raw(tableName)} record WHERE record::text ~* ${pattern} LIMIT 1
    `.execute(testServer.context.database);
    if (rows.length > 0) tableNames.push(tableName);
  }
  return tableNames;
}
