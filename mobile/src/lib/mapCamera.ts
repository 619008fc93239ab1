import type { Coordinates } from '@zaure/domain/locations';
import type { MapBounds } from './mapTypes';

const NIGERIA_BOUNDS: MapBounds = [2.5, 4, 14.8, 14];

/** The archive covers Nigeria only, and has no detail to show above zoom 14. */
export const CAMERA_LIMITS = { minZoom: 4, maxZoom: 14, maxBounds: NIGERIA_BOUNDS };

export const CAMERA_ANIMATION_MS = 300;

/** Shows a point with the names of the neighbourhoods around it. */
export const NEIGHBOURHOOD_ZOOM = 12;

export function toLngLat({ longitude, latitude }: Coordinates): [number, number] {
  return [longitude, latitude];
}

export function toCoordinates([longitude, latitude]: [number, number]): Coordinates {
  return { latitude, longitude };
}

export function isInsideMap({ latitude, longitude }: Coordinates): boolean {
  const [west, south, east, north] = NIGERIA_BOUNDS;
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}
