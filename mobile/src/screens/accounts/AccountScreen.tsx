import { useFocusEffect } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { refetchProfile } from '../../api/profile';
import { AccountLayout } from '../../components/accounts/AccountLayout';
import { AccountSummary } from '../../components/accounts/AccountSummary';
import { ActivityMenu } from '../../components/accounts/ActivityMenu';
import { AppearanceRow } from '../../components/accounts/AppearanceRow';
import { LogoMark } from '../../components/accounts/LogoMark';
import { SignInInvitation } from '../../components/accounts/SignInInvitation';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Menu } from '../../components/common/Menu';
import { LegalMenu } from '../../components/legal/LegalMenu';
import { PrivacyMenu } from '../../components/privacy/PrivacyMenu';
import { HelpRow } from '../../components/support/HelpRow';
import { useCurrentUser } from '../../stores/sessionStore';

function LogoAvatar(): ReactElement {
  return (
    <View className="rounded-full bg-brandTint p-5">
      <LogoMark size={48} />
    </View>
  );
}

export function AccountScreen(): ReactElement {
  const user = useCurrentUser();
  useFocusEffect(refetchProfile);

  return (
    <AccountLayout avatar={user ? <Avatar user={user} size={88} /> : <LogoAvatar />}>
      {user ? <AccountSummary user={user} /> : <SignInInvitation />}
      {user && <ActivityMenu />}
      <Menu>
        <HelpRow />
        <AppearanceRow />
        {user && <SignOutRow />}
      </Menu>
      {user && <PrivacyMenu />}
      <LegalMenu />
      <AppText variant="caption" color="textMuted" className="text-center">
        Zaure {Constants.expoConfig?.version}
      </AppText>
    </AccountLayout>
  );
}
