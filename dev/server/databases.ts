import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/zaure_dev';

const CONNECTION_TIMEOUT_MS = 5_000;
const MAX_COPY_ATTEMPT_COUNT = 6;
/** The SQLSTATE of "source database is being accessed by other users". */
const OBJECT_IN_USE_CODE = '55006';

/** Returns the URL of another database on the server that DEV_DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs a statement on the server's maintenance database and returns its row count. */
async function runMaintenanceQuery(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const result = await client.query(statement, values);
    return result.rows.length;
  } finally {
    await client.end();
  }
}

/** Exits the process with one message when the PostgreSQL server cannot be reached. */
export async function checkDatabaseServer(): Promise<void> {
  try {
    await runMaintenanceQuery('SELECT 1');
  } catch (error) {
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(
      `Cannot reach PostgreSQL (${cause}).\n` +
        'Start a PostgreSQL server and set DATABASE_URL to its address, for example:\n' +
        '  export DATABASE_URL=postgres://user:password@localhost:5432/zaure_dev'
    );
    process.exit(1);
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const rowCount = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  return rowCount > 0;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) return;
  await runMaintenanceQuery(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING UTF8`
  );
}

export async function renameDatabase(databaseUrl: string, newUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `ALTER DATABASE ${quoteDatabaseName(databaseUrl)} RENAME TO ${quoteDatabaseName(newUrl)}`
  );
}

/** Each attempt waits 5 seconds for autovacuum and closing connections to leave the template. */
async function copyDatabase(
  templateName: string,
  databaseName: string,
  attemptCount = 1
): Promise<void> {
  try {
    await runMaintenanceQuery(
      `CREATE DATABASE ${databaseName} TEMPLATE ${escapeIdentifier(templateName)} ENCODING UTF8`
    );
  } catch (error) {
    const isTemplateInUse = error instanceof DatabaseError && error.code === OBJECT_IN_USE_CODE;
    if (!isTemplateInUse || attemptCount === MAX_COPY_ATTEMPT_COUNT) throw error;
    await copyDatabase(templateName, databaseName, attemptCount + 1);
  }
}

/** Creates a database with a random name, empty or as a copy of templateUrl, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `zaure_test_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await copyDatabase(templateName, databaseName);
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  // WITH (FORCE) would also terminate an autovacuum worker, which only a superuser may do.
  await runMaintenanceQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [getDatabaseName(databaseUrl)]
  );
  await runMaintenanceQuery(`DROP DATABASE ${quoteDatabaseName(databaseUrl)}`);
}
