import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { CircleButton } from './CircleButton';
import { ScreenStatusBar } from './ScreenStatusBar';

interface StackHeaderProps {
  title: string;
  /** A TextButton or a plain CircleButton, with color="navy". */
  action?: ReactNode;
}

/** The first child of a pushed screen. */
export function StackHeader({ title, action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <BrandGradient style={{ paddingTop: useSafeAreaInsets().top }}>
      <ScreenStatusBar backdrop="gradient" />
      <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-6">
        <CircleButton
          variant="plain"
          color="navy"
          icon="chevron-back"
          label="Go back"
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="subheading"
          color="navy"
          numberOfLines={1}
          className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
    </BrandGradient>
  );
}
