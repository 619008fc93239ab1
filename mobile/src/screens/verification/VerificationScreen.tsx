import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useVerificationQuery } from '../../api/verification';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { QueuePosition } from '../../components/verification/QueuePosition';
import { VerificationForm } from '../../components/verification/VerificationForm';

function VerificationSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-28 flex-1 rounded-field" />
        <SkeletonBlock className="h-28 flex-1 rounded-field" />
      </View>
      <SkeletonBlock className="h-5 w-3/4 rounded-full" />
      <SkeletonBlock className="h-4 w-1/2 rounded-full" />
      <SkeletonRow />
      <SkeletonBlock className="h-60 rounded-card" />
    </SkeletonGroup>
  );
}

export function VerificationScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const { listingId } = route.params;
  const verificationQuery = useVerificationQuery(listingId);

  return (
    <>
      <StackHeader title="Verify listing" action={<QueuePosition listingId={listingId} />} />
      {verificationQuery.data ? (
        <VerificationForm
          key={listingId}
          verification={verificationQuery.data}
          onRefresh={verificationQuery.refetch}
        />
      ) : (
        <QueryFallback query={verificationQuery} skeleton={<VerificationSkeleton />} />
      )}
    </>
  );
}
