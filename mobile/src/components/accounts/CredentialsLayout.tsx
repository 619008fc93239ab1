import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignInDismissal } from '../../hooks/useSignInCompletion';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { ScrollBody } from '../common/ScrollBody';
import { Skyline } from '../common/Skyline';
import { Wordmark } from './Wordmark';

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
  const dismissSignIn = useSignInDismissal();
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
        <View className="flex-row items-center justify-between">
          <Wordmark />
          <CircleButton icon="close" label="Close" onPress={dismissSignIn} />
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
