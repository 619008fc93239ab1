import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsOnline } from '../../stores/connectionStore';
import { usePalette } from '../../theme/PaletteProvider';
import type { IconName } from '../common/Icon';
import { MenuRow } from '../common/Menu';

interface ListingActionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** A menu row that writes to the server, so it is disabled offline and while it runs. */
export function ListingActionRow({
  onPress,
  isLoading = false,
  ...rowProps
}: ListingActionRowProps): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();

  return (
    <Pressable
      role="button"
      aria-label={rowProps.title}
      aria-busy={isLoading}
      accessibilityHint={rowProps.subtitle}
      disabled={!isOnline || isLoading}
      onPress={() => onPress()}
      className={clsx('active:opacity-60', !isOnline && 'opacity-50')}>
      <MenuRow {...rowProps} trailing={isLoading && <ActivityIndicator color={palette.brand} />} />
    </Pressable>
  );
}
