import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTicketsQuery } from '../../api/tickets';
import { CountBadge } from '../common/CountBadge';
import { MenuRow } from '../common/Menu';

/** The Profile row that opens Help. It counts the tickets that have an unread reply. */
export function HelpRow(): ReactElement {
  const navigation = useNavigation();
  const tickets = useTicketsQuery().data?.pages[0]?.items ?? [];
  const unreadCount = tickets.filter((ticket) => ticket.hasUnreadReply).length;

  return (
    <MenuRow
      icon="help-buoy-outline"
      title="Help and support"
      trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
