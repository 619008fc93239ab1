import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_PADDING = 24;

/** The padding under scrolling content. A footer or the tab bar already covers the bottom inset. */
export function useBottomPadding(hasFooter: boolean): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return hasFooter || hasTabBar ? CONTENT_PADDING : CONTENT_PADDING + insets.bottom;
}
