import type { DateSelection } from '@zaure/domain/dateSelection';
import { formatMarkerPrice, getDisplayedPrice } from '@zaure/domain/displayedPrice';
import { formatNaira } from '@zaure/domain/money';
import type { MarkerCluster } from '@zaure/domain/searchMap';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapAnnotation } from '../../../lib/mapTypes';
import { SHADOWS } from '../../../theme/shadows';
import { AppText } from '../../common/AppText';
import { BrandGradient } from '../../common/BrandGradient';

// Marker text does not scale, because clustering assumes a fixed marker size.

function PriceMarker({ text, isSelected }: { text: string; isSelected: boolean }): ReactElement {
  return (
    <View className="p-1.5">
      <View
        style={SHADOWS.card}
        className={clsx(
          'h-8 justify-center rounded-full border px-2.5',
          isSelected ? 'border-text bg-text' : 'border-border bg-surfaceRaised'
        )}>
        <AppText
          variant="small"
          weight="extrabold"
          color={isSelected ? 'background' : 'text'}
          allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

function CountMarker({ count }: { count: number }): ReactElement {
  return (
    <View style={SHADOWS.card} className="h-11 w-11 rounded-full bg-white p-[3px]">
      <BrandGradient className="flex-1 items-center justify-center rounded-full">
        <AppText weight="extrabold" color="navy" allowFontScaling={false}>
          {count}
        </AppText>
      </BrandGradient>
    </View>
  );
}

/** Draws a price for a single or selected listing, and a count for any other cluster. */
export function getClusterDisplay(
  { markers }: MarkerCluster,
  dates: DateSelection,
  selectedListingId: string | undefined
): Pick<MapAnnotation, 'accessibilityLabel' | 'element'> {
  const selectedMarker = markers.find(({ id }) => id === selectedListingId);

  if (markers.length > 1 && !selectedMarker) {
    return {
      accessibilityLabel: `Group of ${markers.length} places`,
      element: <CountMarker count={markers.length} />,
    };
  }
  const marker = selectedMarker ?? markers[0];
  const { totalKobo, periodLabel } = getDisplayedPrice(marker, dates);
  return {
    accessibilityLabel: `${formatNaira(totalKobo)} ${periodLabel}`,
    element: (
      <PriceMarker
        text={formatMarkerPrice(totalKobo, marker.priceUnit)}
        isSelected={selectedMarker !== undefined}
      />
    ),
  };
}
