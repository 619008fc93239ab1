import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSupportContactQuery } from '../../api/tickets';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { showToast } from '../../lib/toasts';
import { useIsSignedIn } from '../../stores/sessionStore';
import { CopyButton } from '../common/CopyButton';
import { Menu, MenuRow } from '../common/Menu';

function composeEmail(address: string): void {
  openURL(`mailto:${address}`).catch(() =>
    showToast('info', 'Copy the address and paste it in your email app.')
  );
}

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
  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <MenuRow
          icon="mail-outline"
          title="Email us"
          subtitle={supportEmail}
          trailing={false}
          onPress={() => composeEmail(supportEmail)}
        />
      </View>
      <CopyButton name="support email" text={supportEmail} />
    </View>
  );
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
