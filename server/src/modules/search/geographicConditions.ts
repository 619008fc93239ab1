import type { MapArea } from '@zaure/domain/searchMap';
import { sql, type RawBuilder } from 'kysely';
import type { FilterCondition, FilterReader } from './filterCondition';

type Bounds = Record<keyof MapArea, RawBuilder<number>>;
/** The radius is in the units of project_coordinates. */
type Circle = Record<'latitude' | 'longitude' | 'radius', RawBuilder<number>>;

const KM_PER_DEGREE = 111;

function readBounds(readFilter: FilterReader): Bounds {
  return {
    south: sql`${readFilter('south')}::float8`,
    north: sql`${readFilter('north')}::float8`,
    west: sql`${readFilter('west')}::float8`,
    east: sql`${readFilter('east')}::float8`,
  };
}

function readCircle(readFilter: FilterReader): Circle {
  const latitude = sql<number>`${readFilter('latitude')}::float8`;
  return {
    latitude,
    longitude: sql`${readFilter('longitude')}::float8`,
    radius: sql`${readFilter('radiusKm')}::float8 / cos(radians(${latitude}))`,
  };
}

function isInMapIndexRanges({ south, north, west, east }: Bounds): RawBuilder<boolean> {
  return sql`
    entry.longitude BETWEEN ${west} AND ${east}
    AND get_latitude_band(entry.latitude) = ANY (list_latitude_bands(${south}, ${north}))
  `;
}

export const MAP_AREA_CONDITION: FilterCondition = {
  filterName: 'north',
  buildCondition(readFilter) {
    const { south, north, west, east } = readBounds(readFilter);
    // coalesce hides the bounds from the planner, which has counted them in the index condition.
    return sql`coalesce(
      entry.latitude BETWEEN ${south} AND ${north} AND entry.longitude BETWEEN ${west} AND ${east},
      false
    )`;
  },
  buildIndexCondition: (readFilter) => isInMapIndexRanges(readBounds(readFilter)),
};

export const RADIUS_CONDITION: FilterCondition = {
  filterName: 'radiusKm',
  buildCondition(readFilter) {
    const { latitude, longitude, radius } = readCircle(readFilter);
    return sql`
      project_coordinates(entry.latitude, entry.longitude)
        <-> project_coordinates(${latitude}, ${longitude}) <= ${radius}
    `;
  },
  buildIndexCondition(readFilter) {
    const { latitude, longitude, radius } = readCircle(readFilter);
    const degrees = sql`${radius} / ${sql.lit(KM_PER_DEGREE)}`;
    return isInMapIndexRanges({
      south: sql`${latitude} - ${degrees}`,
      north: sql`${latitude} + ${degrees}`,
      west: sql`${longitude} - ${degrees}`,
      east: sql`${longitude} + ${degrees}`,
    });
  },
};
