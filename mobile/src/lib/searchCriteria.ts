import type { CalendarDate } from '@zaure/domain/calendarDates';
import type { Coordinates, Location } from '@zaure/domain/locations';
import type { SavedSearch } from '@zaure/domain/savedSearches';
import { DEFAULT_RADIUS_KM, type SearchFilters, type SearchSort } from '@zaure/domain/search';
import type { MapArea } from '@zaure/domain/searchMap';

type AreaFilterName = 'query' | 'locationId' | 'radiusKm' | keyof Coordinates | keyof MapArea;

/** Where to search. */
interface SearchArea {
  label: string;
  filters: Pick<SearchFilters, AreaFilterName>;
}

/** What to search for. A filter that is not in use is undefined. */
export type ListingFilters = Omit<SearchFilters, AreaFilterName>;

export interface SearchCriteria {
  area: SearchArea;
  filters: ListingFilters;
  sort: SearchSort;
}

export const NATIONWIDE_AREA: SearchArea = { label: 'Anywhere in Nigeria', filters: {} };

export const DEFAULT_CRITERIA: SearchCriteria = {
  area: NATIONWIDE_AREA,
  filters: {},
  sort: 'recommended',
};

const WIDER_RADIUS_KM = 30;
// The last option of the bedrooms filter is "4+".
const MAX_FILTER_BEDROOM_COUNT = 4;

export function createLocationArea({ id, name, kind, state }: Location): SearchArea {
  const isStateOmitted = name === state || kind === 'city';
  return { label: isStateOmitted ? name : `${name}, ${state}`, filters: { locationId: id } };
}

export function createTextArea(query: string): SearchArea {
  return { label: query, filters: { query } };
}

/** Returns a minBedroomCount of 2 for "2 bedroom flat in Yaba", and no filter for "Yaba". */
export function parseQueryFilters(query: string): ListingFilters {
  const countText = /\b([1-9])[ -]?bed(room)?s?\b/i.exec(query)?.[1];
  if (countText === undefined) return {};
  return { minBedroomCount: Math.min(Number(countText), MAX_FILTER_BEDROOM_COUNT) };
}

export function createNearbyArea(position: Coordinates): SearchArea {
  return { label: 'Near me', filters: { ...position, radiusKm: DEFAULT_RADIUS_KM } };
}

export function createMapArea(edges: Partial<MapArea>): SearchArea {
  return { label: 'Map area', filters: edges };
}

/** A wider radius around the same centre, or undefined when there is no centre or it is that wide. */
export function findWiderArea(area: SearchArea, location: Location | null): SearchArea | undefined {
  const { latitude, longitude } = location ?? area.filters;
  const { radiusKm = 0 } = area.filters;
  if (latitude === undefined || radiusKm >= WIDER_RADIUS_KM || location?.kind === 'state') {
    return undefined;
  }
  return {
    label: location ? `Near ${location.name}` : area.label,
    filters: { latitude, longitude, radiusKm: WIDER_RADIUS_KM },
  };
}

export function toSearchFilters({ area, filters }: SearchCriteria): SearchFilters {
  return { ...area.filters, ...filters };
}

export function toSearchCriteria(savedSearch: SavedSearch): SearchCriteria {
  const { query, locationId, latitude, longitude, radiusKm, north, south, east, west, ...filters } =
    savedSearch.filters;
  const area = {
    label: getSavedAreaLabel(savedSearch),
    filters: { query, locationId, latitude, longitude, radiusKm, north, south, east, west },
  };
  return { ...DEFAULT_CRITERIA, area, filters };
}

function getSavedAreaLabel({ location, filters }: SavedSearch): string {
  if (location) return createLocationArea(location).label;
  if (filters.query) return filters.query;
  if (filters.north !== undefined) return createMapArea(filters).label;
  return filters.latitude === undefined ? NATIONWIDE_AREA.label : 'Near a saved spot';
}

/** A recent or saved search can be older than its dates. */
export function hasPastDates({ startDate }: ListingFilters, today: CalendarDate): boolean {
  return startDate !== undefined && startDate < today;
}

export function removePastDates(filters: ListingFilters, today: CalendarDate): ListingFilters {
  if (!hasPastDates(filters, today)) return filters;
  return { ...filters, startDate: undefined, endDate: undefined };
}
