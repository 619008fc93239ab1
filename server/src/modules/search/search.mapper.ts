import { calculateDistanceKm } from '@zaure/domain/locations';
import type { SearchFilters, SearchResult } from '@zaure/domain/search';
import type { ServerContext } from '../../lib/context';
import { toListingSummary } from '../listings/listings.mapper';
import type { ListingSummaryRow } from '../listings/summaries.repository';

export function toSearchResult(
  context: ServerContext,
  listing: ListingSummaryRow,
  { latitude, longitude }: SearchFilters
): SearchResult {
  const hasPosition = latitude !== undefined && longitude !== undefined;
  return {
    ...toListingSummary(context, listing),
    distanceKm: hasPosition
      ? Number(calculateDistanceKm({ latitude, longitude }, listing).toFixed(2))
      : null,
  };
}
