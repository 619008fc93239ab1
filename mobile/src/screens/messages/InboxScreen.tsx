import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function InboxScreen(): ReactElement {
  return <TabHeader title="Inbox" />;
}
