import type { SearchMap } from '@zaure/domain/searchMap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../../stores/connectionStore';
import { SHADOWS } from '../../../theme/shadows';
import { AppText } from '../../common/AppText';

interface MapSearchStatusProps {
  results: SearchMap;
  /** True while `results` belongs to the previous search. */
  isOutdated: boolean;
}

function findStatusText(
  { results, isOutdated }: MapSearchStatusProps,
  isOnline: boolean
): string | undefined {
  if (isOutdated) return isOnline ? 'Searching…' : 'Connect to the internet to search.';
  if (results.markers.length === 0) return 'No places here. Move the map or change filters.';
  return results.isCapped
    ? `Showing ${results.markers.length} places. Zoom in for more.`
    : undefined;
}

/** Says why the map does not show every matching listing. Renders nothing when it does. */
export function MapSearchStatus(props: MapSearchStatusProps): ReactElement | null {
  const statusText = findStatusText(props, useIsOnline());
  if (!statusText) return null;

  return (
    <View
      style={SHADOWS.card}
      className="mx-4 self-center rounded-card border border-border bg-surface px-4 py-2.5">
      <AppText aria-live="polite" variant="small" weight="bold" className="text-center">
        {statusText}
      </AppText>
    </View>
  );
}
