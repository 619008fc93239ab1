import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../common/Icon';

interface RemovePhotoButtonProps {
  label: string;
  onPress(): void;
}

/** A small cross in a tile's top right corner, inside a full-size touch target. */
export function RemovePhotoButton({ label, onPress }: RemovePhotoButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-photoControl">
        <Icon name="close" size={18} color="navy" />
      </View>
    </Pressable>
  );
}
