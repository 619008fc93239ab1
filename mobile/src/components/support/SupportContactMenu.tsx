import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSupportContactQuery } from '../../api/tickets';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useIsSignedIn } from '../../stores/sessionStore';
import { ContactRow } from '../common/ContactRow';
import { Menu, MenuRow } from '../common/Menu';

export function SupportEmailRow(): ReactElement {
  const contactQuery = useSupportContactQuery();
  const supportEmail = contactQuery.data?.supportEmail;

  if (!supportEmail) {
    return (
      <MenuRow
        icon="mail-outline"
        title="Email us"
        subtitle={
          contactQuery.isFetching ? 'Loading the address…' : 'Connect, then tap to load the address'
        }
        onPress={contactQuery.refetch}
      />
    );
  }
  return <ContactRow kind="email" title="Email us" value={supportEmail} />;
}

/** The ways to reach support. Email needs no account. */
export function SupportContactMenu(): ReactElement {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const isSignedIn = useIsSignedIn();

  return (
    <Menu>
      <MenuRow
        icon="chatbubbles-outline"
        title="Message support"
        subtitle={isSignedIn ? 'We reply here in the app' : 'Sign in to chat with our team'}
        onPress={() => runSignedIn(() => navigation.navigate('TicketForm', {}))}
      />
      <SupportEmailRow />
    </Menu>
  );
}
