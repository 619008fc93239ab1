import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInspectionQuery } from '../../api/inspections';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { InspectionDetails } from '../../components/inspections/InspectionDetails';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

function InspectionSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-6 pt-5">
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-16 rounded-field" />
      <SkeletonBlock className="h-40 rounded-card" />
    </SkeletonGroup>
  );
}

export function InspectionScreen({
  route,
}: StaticScreenProps<{ inspectionId: string }>): ReactElement {
  const inspectionQuery = useInspectionQuery(route.params.inspectionId);
  useRefetchOnFocus(inspectionQuery);

  return (
    <>
      <StackHeader title="Inspection" />
      {inspectionQuery.data ? (
        <InspectionDetails inspection={inspectionQuery.data} onRefresh={inspectionQuery.refetch} />
      ) : (
        <QueryFallback query={inspectionQuery} skeleton={<InspectionSkeleton />} />
      )}
    </>
  );
}
