import { TICKET_QUEUES, type TicketQueue } from '@zaure/domain/support';
import { useEffect, useState, type ReactElement } from 'react';
import { useTicketQueueQuery } from '../../api/tickets';
import { EmptyQueueView } from '../../components/admin/EmptyQueueView';
import type { EmptyViewProps } from '../../components/common/EmptyView';
import { SegmentedList } from '../../components/common/SegmentedList';
import { TabHeader } from '../../components/common/TabHeader';
import { TicketQueueCard } from '../../components/support/TicketQueueCard';
import { offerPushPermission } from '../../stores/pushOfferStore';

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

  useEffect(() => offerPushPermission('ticketQueue'), []);

  return (
    <>
      <TabHeader
        title="Tickets"
        overline={queue === 'resolved' ? 'Support, newest first' : 'Support, oldest first'}
      />
      <SegmentedList
        segments={{
          label: 'Tickets to show',
          options: TICKET_QUEUES,
          optionLabels: QUEUE_LABELS,
          value: queue,
          onChange: setQueue,
        }}
        className="pt-1"
        query={queueQuery}
        renderItem={(ticket) => <TicketQueueCard ticket={ticket} />}
        emptyView={<EmptyQueueView {...EMPTY_STATES[queue]} query={queueQuery} />}
      />
    </>
  );
}
