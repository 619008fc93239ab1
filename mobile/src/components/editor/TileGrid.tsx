import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out its first child at full width and the others in two columns. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile, index) => (
          <View key={tile.key} className={clsx('p-1.5', index === 0 ? 'w-full' : 'w-1/2')}>
            <View className={index === 0 ? 'h-44' : 'h-[120px]'}>{tile}</View>
          </View>
        ))}
    </View>
  );
}
