import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LogoMark from '../../../assets/logo-mark.svg';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { ScrollBody } from '../common/ScrollBody';
import { Skyline } from '../common/Skyline';

interface CredentialsLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function CredentialsLayout({
  title,
  message,
  children,
}: CredentialsLayoutProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[palette.background, palette.signInGradientEnd]}
      style={{ paddingTop: insets.top }}
      className="flex-1">
      <ScreenStatusBar backdrop="background" />
      <ScrollBody className="gap-4 px-6 pt-3">
        <Skyline color="textMuted" />
        <View className="flex-row items-center gap-2">
          <LogoMark width={38} height={38} />
          <AppText variant="title" className="flex-1">
            zaure
          </AppText>
          <CircleButton icon="close" label="Close" onPress={navigation.goBack} />
        </View>
        <View className="gap-2 pb-2 pt-6">
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
        <View className="gap-4 pb-20">{children}</View>
      </ScrollBody>
    </LinearGradient>
  );
}
