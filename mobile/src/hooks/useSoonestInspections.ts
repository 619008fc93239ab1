import type { Inspection, InspectionRole } from '@zaure/domain/inspections';
import { useInspectionsQuery } from '../api/inspections';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** The first page of `segment`, which is empty until it loads. */
export function useSoonestInspections(
  role: InspectionRole,
  segment: 'upcoming' | 'unanswered'
): Inspection[] {
  const inspectionsQuery = useInspectionsQuery(role, segment);
  useRefetchOnFocus(inspectionsQuery);
  return inspectionsQuery.data?.pages[0]?.items ?? [];
}
