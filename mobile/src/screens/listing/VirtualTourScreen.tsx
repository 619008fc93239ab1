import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmbeddedPage } from '../../components/common/EmbeddedPage';
import { StackHeader } from '../../components/common/StackHeader';

export function VirtualTourScreen({ route }: StaticScreenProps<{ tourUrl: string }>): ReactElement {
  return (
    <View style={{ paddingBottom: useSafeAreaInsets().bottom }} className="flex-1">
      <StackHeader title="Virtual tour" />
      <EmbeddedPage url={route.params.tourUrl} title="Virtual tour" />
    </View>
  );
}
