import type { SavedSearch } from '@zaure/domain/savedSearches';
import type { SavedSearchRow } from './savedSearches.repository';

export function toSavedSearch(row: SavedSearchRow): SavedSearch {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
