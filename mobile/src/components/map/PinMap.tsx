import type { Coordinates } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { NEIGHBOURHOOD_ZOOM } from '../../lib/mapCamera';
import { BaseMap } from './BaseMap';
import { ApproximatePin, ExactPin } from './MapPins';

interface PinMapProps {
  coordinates: Coordinates;
  /** Draws an area instead of a point. */
  isApproximate?: boolean;
}

/** A static map of one point, for use inside a scrolling screen. */
export function PinMap({ coordinates, isApproximate = false }: PinMapProps): ReactElement {
  return (
    <BaseMap
      key={`${coordinates.latitude},${coordinates.longitude}`}
      initialCamera={{ center: coordinates, zoom: NEIGHBOURHOOD_ZOOM }}
      isInteractive={false}
      centerElement={isApproximate ? <ApproximatePin /> : <ExactPin />}
      className="h-48 rounded-card border border-border"
    />
  );
}
