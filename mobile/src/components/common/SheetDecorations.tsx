import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// The library's defaults make each of these a control for screen readers. Ours use "Close" instead.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-11 rounded-full bg-border" />
    </View>
  );
}
