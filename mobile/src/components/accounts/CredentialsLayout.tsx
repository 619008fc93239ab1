import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSignInDismissal } from '../../hooks/useSignInCompletion';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { ScrollBody } from '../common/ScrollBody';
import { Skyline, SKYLINE_ASPECT_RATIO } from '../common/Skyline';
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
  const isShortWindow = useIsShortWindow();
  const [freeHeight, setFreeHeight] = useState(0);
  const skylineHeight = useWindowDimensions().width / SKYLINE_ASPECT_RATIO;
  const hasSkylineSpace = freeHeight + insets.bottom >= skylineHeight;

  return (
    <LinearGradient
      colors={[palette.background, palette.signInGradientEnd]}
      style={{ paddingTop: insets.top }}
      className="flex-1">
      <ScreenStatusBar backdrop="background" />
      <ScrollBody className="px-6 pt-3">
        {hasSkylineSpace && <Skyline color="textMuted" />}
        <View className="flex-row items-center justify-between">
          <Wordmark />
          <CircleButton icon="close" label="Close" onPress={dismissSignIn} />
        </View>
        <View className={clsx('gap-2', isShortWindow ? 'py-4' : 'pb-6 pt-10')}>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
        <View className="gap-4">{children}</View>
        <View
          onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
          className="grow"
        />
      </ScrollBody>
    </LinearGradient>
  );
}
