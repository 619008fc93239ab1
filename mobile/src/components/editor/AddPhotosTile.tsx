import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function AddPhotosTile({ onPress }: { onPress(): void }): ReactElement {
  const isOnline = useIsOnline();
  const color = isOnline ? 'brand' : 'textMuted';

  return (
    <Pressable
      role="button"
      disabled={!isOnline}
      onPress={() => onPress()}
      className={clsx(
        'flex-1 items-center justify-center gap-1 rounded-field border-2 border-dashed active:opacity-60',
        isOnline ? 'border-brand bg-brandTint' : 'border-inputBorder bg-surfaceSubtle'
      )}>
      <Icon name="add" size={28} color={color} />
      <AppText variant="small" weight="bold" color={color}>
        Add photos
      </AppText>
    </Pressable>
  );
}
