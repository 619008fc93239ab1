import { useNavigation } from '@react-navigation/native';
import type { User } from '@zaure/domain/accounts';
import { formatErasureDate } from '@zaure/domain/privacy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { preventBreaks } from '../../lib/noBreakText';
import { AppText } from '../common/AppText';
import { IconCard } from '../common/IconCard';
import { TextButton } from '../common/TextButton';
import { ModeSwitchButtons } from './ModeSwitchButtons';

export function AccountSummary({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <View className="items-center">
        <AppText role="heading" variant="title" className="max-w-full text-center">
          {user.displayName}
        </AppText>
        <TextButton
          label="Edit profile"
          onPress={() => navigation.navigate('ProfileForm')}
          className="-my-2"
        />
      </View>
      <ModeSwitchButtons user={user} />
      {user.deletionRequestedAt && (
        <IconCard
          icon="hourglass-outline"
          tone="warning"
          title="Deletion requested"
          subtitle={`We will erase your data by ${preventBreaks(formatErasureDate(user.deletionRequestedAt))}.`}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      )}
      {!user.email && (
        <IconCard
          icon="mail-outline"
          tone="warning"
          title="Add your email"
          subtitle="You will need it if you forget your password."
          onPress={() => navigation.navigate('ContactForm', { kind: 'email' })}
        />
      )}
    </>
  );
}
