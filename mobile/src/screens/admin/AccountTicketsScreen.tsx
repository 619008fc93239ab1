import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountTicketsQuery } from '../../api/adminAccounts';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { TicketQueueCard } from '../../components/support/TicketQueueCard';

export function AccountTicketsScreen({
  route,
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const ticketsQuery = useAccountTicketsQuery(route.params.userId);

  return (
    <>
      <StackHeader title="Tickets" />
      <PagedList
        query={ticketsQuery}
        skeleton={<CardListSkeleton />}
        renderItem={(ticket) => <TicketQueueCard ticket={ticket} />}
        emptyView={
          <EmptyView
            icon="help-buoy"
            title="No tickets"
            message="This person has not written to support."
          />
        }
      />
    </>
  );
}
