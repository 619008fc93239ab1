import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function TicketQueueScreen(): ReactElement {
  return <TabHeader title="Tickets" />;
}
