import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTicketsQuery } from '../../api/tickets';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { TicketCard } from './TicketCard';

const MAX_TICKET_COUNT = 2;

/** Renders nothing for a user who has no tickets. */
export function RecentTicketsSection(): ReactElement | null {
  const navigation = useNavigation();
  const ticketsQuery = useTicketsQuery();
  const tickets = ticketsQuery.data?.pages[0]?.items ?? [];
  useRefetchOnFocus(ticketsQuery);

  if (ticketsQuery.isLoadingError) {
    return (
      <TextButton
        icon="refresh"
        label="Your tickets did not load. Try again"
        onPress={ticketsQuery.refetch}
      />
    );
  }
  if (tickets.length === 0) return null;

  const showAllButton = tickets.length > MAX_TICKET_COUNT && (
    <TextButton
      label="See all"
      accessibilityLabel="See all tickets"
      onPress={() => navigation.navigate('Tickets')}
      className="-my-2"
    />
  );
  return (
    <Section title="Your tickets" action={showAllButton}>
      {tickets.slice(0, MAX_TICKET_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </Section>
  );
}
