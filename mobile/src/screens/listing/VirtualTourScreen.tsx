import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader } from '../../components/common/StackHeader';
import { TourPage } from '../../components/listing/TourPage';

export function VirtualTourScreen({ route }: StaticScreenProps<{ tourUrl: string }>): ReactElement {
  return (
    <View style={{ paddingBottom: useSafeAreaInsets().bottom }} className="flex-1">
      <StackHeader title="Virtual tour" />
      <TourPage tourUrl={route.params.tourUrl} />
    </View>
  );
}
