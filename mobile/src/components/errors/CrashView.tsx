import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryClient } from '../../api/queryClient';
import { EmptyView } from '../common/EmptyView';
import { ScreenStatusBar } from '../common/ScreenStatusBar';

export function CrashView({ onRecover }: { onRecover(): void }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  function restartOnHome(): void {
    // Cached data that caused the error would cause it again, also after a restart.
    queryClient.clear();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    onRecover();
  }

  return (
    <View style={{ paddingTop: insets.top, paddingBottom: insets.bottom }} className="flex-1">
      <ScreenStatusBar backdrop="background" />
      <EmptyView
        icon="construct"
        title="Something went wrong"
        message="Zaure could not show this screen. Your bookings, payments and messages are safe."
        action={{ label: 'Go home', onPress: restartOnHome }}
      />
    </View>
  );
}
