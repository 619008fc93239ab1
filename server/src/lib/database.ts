import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import { Pool, types } from 'pg';
import { pino, type Logger } from 'pino';
import type { DB } from './database.generated';
import { enablePreparedQueries } from './preparedQuery';

/** The pool or a transaction. */
export type Database = Kysely<DB>;
/** The parameter type of a function that is correct only inside a transaction. */
export type Transaction = KyselyTransaction<DB>;

// The default date parser creates local midnight, which is another date in another time zone.
types.setTypeParser(types.builtins.DATE, (text) => text);
// Every bigint column holds kobo or a counter, far below Number.MAX_SAFE_INTEGER.
types.setTypeParser(types.builtins.INT8, Number);

// The job runner and the socket adapter each keep one of these connections for LISTEN.
const POOL_SIZE = 12;

const PLANNER_SETTINGS = [
  // A high cost estimate would start 100 ms of JIT compilation for a 2 ms query.
  'jit=off',
  // The default of 4 assumes a spinning disk, and hashes a whole table to join 20 of its rows.
  'random_page_cost=1.1',
];

export function createPool(databaseUrl: string, logger: Logger, poolSize = POOL_SIZE): Pool {
  const options = PLANNER_SETTINGS.map((setting) => `-c ${setting}`).join(' ');
  const pool = new Pool({ connectionString: databaseUrl, max: poolSize, options });
  const logConnectionError = (error: Error): void => {
    logger.warn(`Database connection failed: ${error.message}`);
  };
  // An error event with no listener ends the process, and the pool listens only on idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedQueries(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Opens a pool for one command and closes it afterwards. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>
): Promise<Result> {
  const database = createDatabase(createPool(databaseUrl, pino()));
  try {
    return await callback(database);
  } finally {
    await database.destroy();
  }
}
