import { TICKET_QUEUES, type TicketQueue } from '@zaure/domain/support';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTicketQueueQuery } from '../../api/tickets';
import { EmptyView, type EmptyViewProps } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { TabHeader } from '../../components/common/TabHeader';
import { TicketQueueCard } from '../../components/support/TicketQueueCard';

const QUEUE_LABELS: Record<TicketQueue, string> = {
  waiting: 'Waiting',
  answered: 'Answered',
  resolved: 'Resolved',
};

const EMPTY_STATES: Record<TicketQueue, EmptyViewProps> = {
  waiting: {
    icon: 'help-buoy',
    title: 'Nobody is waiting',
    message: 'New tickets and replies appear here.',
  },
  answered: {
    icon: 'chatbubbles',
    title: 'No answered tickets',
    message: 'A ticket stays here until it is resolved or the person writes back.',
  },
  resolved: {
    icon: 'checkmark-circle',
    title: 'No resolved tickets',
    message: 'Tickets appear here once they are resolved.',
  },
};

export function TicketQueueScreen(): ReactElement {
  const [queue, setQueue] = useState<TicketQueue>('waiting');
  const queueQuery = useTicketQueueQuery(queue);

  return (
    <>
      <TabHeader
        title="Tickets"
        overline={queue === 'resolved' ? 'Support, newest first' : 'Support, oldest first'}
      />
      <View className="px-6 py-1">
        <SegmentedControl
          label="Tickets to show"
          options={TICKET_QUEUES}
          optionLabels={QUEUE_LABELS}
          value={queue}
          onChange={setQueue}
        />
      </View>
      <PagedList
        key={queue}
        query={queueQuery}
        skeleton={<CardListSkeleton />}
        renderItem={(ticket) => <TicketQueueCard ticket={ticket} />}
        emptyView={
          <EmptyView
            {...EMPTY_STATES[queue]}
            action={{ label: 'Check again', onPress: queueQuery.refetch }}
          />
        }
      />
    </>
  );
}
