import type { LocationSuggestion } from '@zaure/domain/search';
import type { ServerContext } from '../../lib/context';
import {
  listLocationMatches,
  listPrefixMatches,
  selectPopularLocations,
  type LocationMatch,
} from './matches.repository';

interface LocationResolution {
  /** Equally good matches, those with the most listings first. */
  locations: LocationSuggestion[];
  /** True when a comma-separated part of the text is an exact name. */
  hasExactName: boolean;
  /** True when a part of the text was respelt or ignored. */
  isCorrected: boolean;
}

const MAX_SUGGESTION_COUNT = 10;
// Bounds the work for one text. An address names its areas in the last parts.
const MAX_PART_COUNT = 5;

function splitIntoParts(text: string): string[] {
  const parts = text
    .toLowerCase()
    .replace(/\bnigeria\b/g, '')
    .split(',')
    .map((part) => part.trim())
    .filter((part) => /[\p{Letter}\d]/u.test(part));
  return [...new Set(parts)].slice(-MAX_PART_COUNT);
}

/** In "Surulere, Oyo", two terms agree with the Surulere in Oyo and one with that in Lagos. */
function countAgreeingTerms({ areaIds }: LocationMatch, matches: LocationMatch[]): number {
  const containingMatches = matches.filter(({ location }) => areaIds.includes(location.id));
  return new Set(containingMatches.map(({ term }) => term)).size;
}

/** The set of locations depends only on the gazetteer, so a saved search can store it. */
export async function resolveLocationText(
  { database }: ServerContext,
  text: string
): Promise<LocationResolution> {
  const parts = splitIntoParts(text);
  const matches = await listLocationMatches(database, parts);

  const termCounts = matches.map((match) => countAgreeingTerms(match, matches));
  const maxTermCount = Math.max(...termCounts);
  const candidates = matches.filter((_, index) => termCounts[index] === maxTermCount);
  const bestMatches = candidates.filter(({ term }) => term === candidates[0]?.term);

  return {
    locations: bestMatches
      .map(({ location }) => location)
      .sort((first, second) => second.listingCount - first.listingCount || first.id - second.id),
    hasExactName: matches.some(({ isExact }) => isExact),
    isCorrected: maxTermCount < parts.length || bestMatches.some(({ isExact }) => !isExact),
  };
}

function hasListings(location: LocationSuggestion): boolean {
  return location.listingCount > 0;
}

export async function suggestLocations(
  context: ServerContext,
  text: string
): Promise<LocationSuggestion[]> {
  if (text === '') {
    const { rows } = await selectPopularLocations(MAX_SUGGESTION_COUNT).execute(context.database);
    return rows;
  }

  const prefixMatches = await listPrefixMatches(context.database, text, MAX_SUGGESTION_COUNT);
  if (prefixMatches.some(hasListings)) return prefixMatches;

  // A misspelling of a location that has listings can also be the prefix of one that has none.
  const { locations } = await resolveLocationText(context, text);
  const corrections = locations.filter(({ id }) => !prefixMatches.some((match) => match.id === id));
  return [
    ...corrections.filter(hasListings),
    ...prefixMatches,
    ...corrections.filter((location) => !hasListings(location)),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
