import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { PromptLink } from './PromptLink';

export function SignInInvitation(): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="gap-2">
      <AppText role="heading" variant="title" className="text-center">
        Welcome to Zaure
      </AppText>
      <AppText color="textMuted" className="pb-3 text-center">
        Sign in to book, save places and list your own property.
      </AppText>
      <PillButton label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <PromptLink
        prompt="New to Zaure?"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </View>
  );
}
