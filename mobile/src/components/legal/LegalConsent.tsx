import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

export function LegalConsent(): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="-mb-2">
      <AppText variant="small" color="textMuted">
        By creating an account, you confirm that you are 18 or older and accept our terms.
      </AppText>
      <View className="flex-row flex-wrap gap-x-5">
        <TextButton label="Terms of use" onPress={() => navigation.navigate('Terms')} />
        <TextButton label="Privacy notice" onPress={() => navigation.navigate('PrivacyNotice')} />
      </View>
    </View>
  );
}
