import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { useIsOnline } from '../../stores/connectionStore';
import { useHasQueuedMessages } from '../../stores/outboxStore';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Pushes its children down while offline. The banner then covers the top inset for them. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactElement {
  const isOnline = useIsOnline();
  const message = useHasQueuedMessages()
    ? 'You’re offline. Messages will send later.'
    : 'You’re offline.';
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets]
  );
  useScreenReaderAnnouncement(isOnline ? undefined : message);

  return (
    <View className="flex-1">
      {!isOnline && (
        <View accessible role="alert" style={{ paddingTop: insets.top }} className="bg-banner">
          <View className="flex-row items-center justify-center gap-2 px-4 py-2">
            <Icon name="cloud-offline-outline" size={18} color="white" />
            <AppText variant="small" weight="bold" color="white" className="shrink">
              {message}
            </AppText>
          </View>
        </View>
      )}
      <View className="flex-1">
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}
