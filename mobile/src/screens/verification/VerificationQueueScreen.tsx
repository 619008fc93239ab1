import type { ReactElement } from 'react';
import { useVerificationQueueQuery } from '../../api/verification';
import { EmptyQueueView } from '../../components/admin/EmptyQueueView';
import { PagedList } from '../../components/common/PagedList';
import { TabHeader } from '../../components/common/TabHeader';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PhotoCardsSkeleton } from '../../components/ownerListings/PhotoCardsSkeleton';
import { QueueListItem } from '../../components/verification/QueueListItem';

export function VerificationQueueScreen(): ReactElement {
  const queueQuery = useVerificationQueueQuery();

  return (
    <>
      <TabHeader title="Verify" overline="Listings, oldest first" action={<NotificationBell />} />
      <PagedList
        query={queueQuery}
        skeleton={<PhotoCardsSkeleton />}
        renderItem={(listing) => <QueueListItem listing={listing} />}
        emptyView={
          <EmptyQueueView
            icon="shield-checkmark"
            title="Nothing to verify"
            message="Listings appear here when owners submit them."
            query={queueQuery}
          />
        }
      />
    </>
  );
}
