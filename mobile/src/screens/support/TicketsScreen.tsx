import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTicketsQuery } from '../../api/tickets';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { SignedOutView } from '../../components/common/SignedOutView';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { TicketCard } from '../../components/support/TicketCard';
import { useIsSignedIn } from '../../stores/sessionStore';

function TicketList(): ReactElement {
  const navigation = useNavigation();
  const openForm = (): void => navigation.navigate('TicketForm', {});

  return (
    <PagedList
      query={useTicketsQuery()}
      skeleton={<CardListSkeleton />}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      emptyView={
        <EmptyView
          icon="help-buoy"
          title="No tickets yet"
          message="When you write to us, the conversation shows here."
          action={{ label: 'Message support', onPress: openForm }}
        />
      }
    />
  );
}

export function TicketsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <StackHeader title="Your tickets" />
      {isSignedIn ? (
        <TicketList />
      ) : (
        <SignedOutView
          icon="help-buoy"
          title="Your chats with support"
          message="Sign in to read our replies."
        />
      )}
    </>
  );
}
