import {
  sql,
  type CompiledQuery,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  type RawBuilder,
} from 'kysely';
import { randomUUID } from 'node:crypto';
import { DatabaseError, type Pool, type PoolClient, type QueryResult } from 'pg';
import type { Database } from './database';

/** Returns the query parameter that takes the named argument of each call. */
type ArgumentBinder<Arguments> = <Name extends keyof Arguments>(
  name: Name
) => RawBuilder<Arguments[Name]>;

interface CompilableQuery<Row> {
  compile(database: Database): CompiledQuery<Row>;
}

/** The SQLSTATE of "cached plan must not change result type". */
const CHANGED_RESULT_TYPE_CODE = '0A000';

const statementNameByText = new Map<string, string>();

/**
 * Defines a query that is built once per process and planned once per connection, which for a
 * lookup is most of its cost. Use it only where one plan suits every argument, unlike in a search.
 * A query that runs in a transaction must name its columns, since runStatement cannot retry it.
 */
export function prepareQuery<Arguments, Row>(
  buildQuery: (bindArgument: ArgumentBinder<Arguments>, database: Database) => CompilableQuery<Row>
): (database: Database, queryArguments: Arguments) => Promise<Row[]> {
  const argumentNameByPlaceholder = new Map<unknown, keyof Arguments>();
  let compiledQuery: CompiledQuery<Row> | undefined;

  const bindArgument: ArgumentBinder<Arguments> = (name) => {
    const placeholder = Symbol();
    argumentNameByPlaceholder.set(placeholder, name);
    return sql`${placeholder}`;
  };

  return async (database, queryArguments) => {
    if (!compiledQuery) {
      compiledQuery = buildQuery(bindArgument, database).compile(database);
      statementNameByText.set(compiledQuery.sql, randomUUID());
    }
    const parameters = compiledQuery.parameters.map((parameter) => {
      const argumentName = argumentNameByPlaceholder.get(parameter);
      return argumentName === undefined ? parameter : queryArguments[argumentName];
    });
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}

/** PostgreSQL would replan every call in which it sees that an unnested array is short. */
export function hideArrayLength(
  array: RawBuilder<string[]>,
  elementType: 'text' | 'uuid'
): RawBuilder<string[]> {
  return sql`(SELECT ${array}::${sql.raw(elementType)}[])`;
}

async function runStatement(
  client: PoolClient,
  text: string,
  values: unknown[]
): Promise<QueryResult> {
  const name = statementNameByText.get(text);
  try {
    return await client.query({ name, text, values });
  } catch (error) {
    // A migration that adds a column invalidates a prepared SELECT * on every open connection.
    const isOutdated = error instanceof DatabaseError && error.code === CHANGED_RESULT_TYPE_CODE;
    if (!name || !isOutdated) throw error;
    statementNameByText.set(text, randomUUID());
    return client.query({ text, values });
  }
}

function toPreparedStatementClient(client: PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('text must be a string; cursors are unsupported');
    return runStatement(client, text, [...values]);
  }
  return { query, release: (shouldDestroy) => client.release(shouldDestroy) };
}

/** pg prepares a statement only when it has a name, and Kysely passes none. */
export function enablePreparedQueries(pool: Pool): PostgresPool {
  return {
    connect: async () => toPreparedStatementClient(await pool.connect()),
    end: () => pool.end(),
  };
}
