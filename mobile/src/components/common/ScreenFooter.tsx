import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bar at the bottom of a screen that holds its main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 12;

  return (
    <View style={{ paddingBottom }} className="gap-2 border-t border-border bg-surface px-6 pt-3">
      {children}
    </View>
  );
}
