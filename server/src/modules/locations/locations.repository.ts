import type { Location } from '@zaure/domain/locations';
import { expressionBuilder, sql, type Insertable, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../lib/database';
import type { DB, Locations } from '../../lib/database.generated';

const LOCATION_COLUMNS = [
  'locations.id',
  'locations.name',
  'locations.kind',
  'locations.lga',
  'locations.state',
  'locations.latitude',
  'locations.longitude',
] as const;

/** Nests the location that `locationIdColumn` refers to in another query's row. */
export function selectLocation(locationIdColumn: string): RawBuilder<Location | null> {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('locations')
      .select(LOCATION_COLUMNS)
      .where('locations.id', '=', sql.ref<number>(locationIdColumn))
  );
}

export function findLocation(
  database: Database,
  locationId: number
): Promise<Location | undefined> {
  return database
    .selectFrom('locations')
    .select(LOCATION_COLUMNS)
    .where('id', '=', locationId)
    .executeTakeFirst();
}

export async function insertLocations(
  database: Database,
  locations: Insertable<Locations>[]
): Promise<void> {
  await database
    .insertInto('locations')
    .values(locations)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Rebuilds the views that derive from the locations table. */
export async function refreshLocationViews(database: Database): Promise<void> {
  await sql`
    REFRESH MATERIALIZED VIEW location_areas;
    REFRESH MATERIALIZED VIEW local_areas;
    REFRESH MATERIALIZED VIEW location_names;
    ANALYZE locations, location_areas, local_areas, location_names
  `.execute(database);
}
