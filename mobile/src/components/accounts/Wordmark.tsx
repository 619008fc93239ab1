import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { LogoMark } from './LogoMark';

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <LogoMark size={38} />
      <AppText variant="title">zaure</AppText>
    </View>
  );
}
