import { createDatabase, createPool } from '@zaure/server/lib/database';
import { prepareQuery } from '@zaure/server/lib/preparedQuery';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from './support/testServer';

/** A prepared statement belongs to one connection, so the pool has only one. */
function openConnection() {
  const { config, logger } = testServer.context;
  const database = createDatabase(createPool(config.databaseUrl, logger, 1));
  onTestFinished(() => database.destroy());
  return database;
}

test('binds the arguments of each call beside constant parameters', async () => {
  const database = openConnection();
  const queryAddress = prepareQuery(
    (bindArgument) =>
      sql`SELECT ${bindArgument('area')} || ${', '} || ${bindArgument('state')} AS address`
  );
  await queryAddress(database, { area: 'Yaba', state: 'Lagos' });

  const rows = await queryAddress(database, { area: 'Bodija', state: 'Oyo' });

  expect(rows).toEqual([{ address: 'Bodija, Oyo' }]);
});

test('prepares one statement for repeated calls', async () => {
  const database = openConnection();
  const queryText = prepareQuery((bindArgument) => sql`SELECT ${bindArgument('text')}`);

  await queryText(database, { text: 'Yaba' });
  await queryText(database, { text: 'Bodija' });

  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(database);
  expect(rows).toEqual([{ statement: 'SELECT $1' }]);
});

test('keeps working after a migration adds a column', async () => {
  const database = openConnection();
  await sql`CREATE TEMPORARY TABLE areas AS SELECT 'Yaba' AS name`.execute(database);
  const queryAreas = prepareQuery(() => sql`SELECT * FROM areas`);
  await queryAreas(database, {});

  await sql`ALTER TABLE areas ADD state text DEFAULT 'Lagos'`.execute(database);

  expect(await queryAreas(database, {})).toEqual([{ name: 'Yaba', state: 'Lagos' }]);
});
