import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../stores/connectionStore';
import { usePalette } from '../theme/PaletteProvider';

/** Returns a scroll view's pull-to-refresh control. A background refetch does not show it. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  // Offline, refetch() stays pending until the connection returns.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.surface}
    />
  );
}
