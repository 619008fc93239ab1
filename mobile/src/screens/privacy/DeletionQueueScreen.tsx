import { ERASURE_DELAY_DAYS } from '@zaure/domain/privacy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeletionQueueQuery } from '../../api/privacy';
import { EmptyQueueView } from '../../components/admin/EmptyQueueView';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { DeletionRequestCard } from '../../components/privacy/DeletionRequestCard';

export function DeletionQueueScreen(): ReactElement {
  const queueQuery = useDeletionQueueQuery();

  return (
    <>
      <StackHeader title="Deletion requests" />
      <PagedList
        query={queueQuery}
        skeleton={<CardListSkeleton />}
        header={
          <View className="pb-4">
            <Notice
              message={`Zaure erases each account automatically ${ERASURE_DELAY_DAYS} days after the request.`}
            />
          </View>
        }
        renderItem={(request) => <DeletionRequestCard key={request.id} request={request} />}
        emptyView={
          <EmptyQueueView
            icon="trash"
            title="No deletion requests"
            message="People appear here when they ask us to delete their data."
            query={queueQuery}
          />
        }
      />
    </>
  );
}
