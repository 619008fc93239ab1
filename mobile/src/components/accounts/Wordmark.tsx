import type { ReactElement } from 'react';
import { View } from 'react-native';
import LogoMark from '../../../assets/logo-mark.svg';
import { AppText } from '../common/AppText';

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <LogoMark width={38} height={38} />
      <AppText variant="title">zaure</AppText>
    </View>
  );
}
