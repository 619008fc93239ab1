import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../lib/device';
import type { MapProps } from '../../lib/mapTypes';
import { useActiveColorScheme } from '../../theme/PaletteProvider';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SkeletonGroup } from '../common/Skeletons';
import { TextButton } from '../common/TextButton';
import { MapAttribution } from './MapAttribution';

interface BaseMapProps extends Omit<MapProps, 'colorScheme' | 'onLoad' | 'onError'> {
  /** Sets the size and the corner radius. */
  className: string;
  /** False lets a drag scroll the screen instead. */
  isInteractive?: boolean;
  /** Stays at the centre while the map moves under it. */
  centerElement?: ReactNode;
  /** Raises the attribution above whatever covers the map's bottom edge. */
  attributionOffset?: number;
}

/** The device's map in the active colour scheme, with its attribution and its loading states. */
export function BaseMap({
  className,
  isInteractive = true,
  centerElement,
  attributionOffset = 0,
  ...mapProps
}: BaseMapProps): ReactElement {
  const { Map } = useDevice();
  const colorScheme = useActiveColorScheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View className={clsx('items-center justify-center gap-1 bg-surfaceSubtle', className)}>
        <Icon name="map-outline" size={32} color="textMuted" />
        <AppText role="alert" variant="small" color="textMuted">
          The map did not load.
        </AppText>
        <TextButton label="Reload map" onPress={() => setStatus('loading')} />
      </View>
    );
  }

  return (
    <View className={clsx('overflow-hidden bg-surfaceSubtle', className)}>
      <View
        aria-hidden={!isInteractive}
        className={clsx('flex-1', !isInteractive && 'pointer-events-none')}>
        <Map
          {...mapProps}
          colorScheme={colorScheme}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      </View>
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        {status === 'loaded' ? (
          centerElement
        ) : (
          <SkeletonGroup className="p-4">
            <Icon name="map-outline" size={32} color="textMuted" />
          </SkeletonGroup>
        )}
      </View>
      <MapAttribution bottomOffset={attributionOffset} />
    </View>
  );
}
