import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleButton } from '../common/CircleButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';

interface ChatHeaderBarProps {
  /** Follows the back button in a row. */
  children: ReactNode;
  /** Shown between that row and the border that the messages scroll under. */
  pinnedContent?: ReactNode;
}

/** The first child of a chat screen. */
export function ChatHeaderBar({ children, pinnedContent }: ChatHeaderBarProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }} className="border-b border-border">
      <ScreenStatusBar backdrop="background" />
      <View className="min-h-[60px] flex-row items-center gap-2 py-1 pl-2 pr-3">
        <CircleButton
          variant="plain"
          icon="chevron-back"
          label="Go back"
          onPress={navigation.goBack}
        />
        {children}
      </View>
      {pinnedContent}
    </View>
  );
}
