import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { ScreenStatusBar } from './ScreenStatusBar';

/** A longer title does not fit beside an action in the display size, at 320 points wide. */
const MAX_DISPLAY_TITLE_LENGTH = 14;

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  action?: ReactNode;
}

/** The first child of a tab screen. */
export function TabHeader({ title, overline, action }: TabHeaderProps): ReactElement {
  const titleVariant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';

  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <ScreenStatusBar backdrop="background" />
      <View className="min-h-[72px] flex-row items-center gap-3 px-6 py-2">
        <View className="flex-1">
          {overline && (
            <AppText variant="small" color="textMuted">
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant={titleVariant} numberOfLines={2} adjustsFontSizeToFit>
            {title}
          </AppText>
        </View>
        {action}
      </View>
    </View>
  );
}
