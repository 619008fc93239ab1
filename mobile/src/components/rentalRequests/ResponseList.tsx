import { useNavigation } from '@react-navigation/native';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { listLoadedItems } from '../../api/pagination';
import { useRentalResponsesQuery } from '../../api/rentalRequests';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { IconCard } from '../common/IconCard';
import { PillButton } from '../common/PillButton';
import { SectionFallback } from '../common/SectionFallback';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { SkeletonList, SkeletonRow } from '../common/Skeletons';
import { ResponseCard } from './ResponseCard';

function ResponseListSkeleton(): ReactElement {
  return (
    <SkeletonList itemCount={2} className="gap-4 rounded-card border border-border p-4">
      <SkeletonRow />
    </SkeletonList>
  );
}

function NoResponsesCard({ isOpen }: { isOpen: boolean }): ReactElement {
  if (!isOpen) return <IconCard icon="chatbox-outline" tone="neutral" title="No owner responded" />;
  return (
    <IconCard
      icon="hourglass-outline"
      title="Waiting for owners"
      subtitle="Your request is posted. We will tell you when an owner responds."
    />
  );
}

export function ResponseList({ rentalRequest }: { rentalRequest: RentalRequest }): ReactElement {
  const navigation = useNavigation();
  const responsesQuery = useRentalResponsesQuery(rentalRequest.id);
  useRefetchOnFocus(responsesQuery);
  const responses = responsesQuery.data && listLoadedItems(responsesQuery.data);

  function openConversation(conversationId: string): void {
    navigation.navigate('Conversation', { conversationId }, { pop: true });
  }

  if ((responses?.length ?? rentalRequest.responseCount) === 0) {
    return <NoResponsesCard isOpen={rentalRequest.status === 'open'} />;
  }
  if (!responses) {
    return (
      <SectionFallback
        query={responsesQuery}
        subject="Responses"
        skeleton={<ResponseListSkeleton />}
      />
    );
  }
  return (
    <>
      {responses.map((response) => (
        <ResponseCard key={response.id} response={response}>
          <PillButton
            isCompact
            variant="tint"
            icon="chatbox-outline"
            label={`Reply to ${getFirstName(response.owner.displayName)}`}
            onPress={() => openConversation(response.conversationId)}
          />
        </ResponseCard>
      ))}
      <ShowMoreButton query={responsesQuery} />
    </>
  );
}
