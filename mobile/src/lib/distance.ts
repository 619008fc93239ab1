import type { Coordinates } from '@zaure/domain/locations';

const KM_PER_DEGREE = 111.2;

/** An equirectangular approximation, which is within 1% across Nigeria. */
export function calculateDistanceKm(first: Coordinates, second: Coordinates): number {
  const meanLatitude = (first.latitude + second.latitude) / 2;
  const longitudeScale = Math.cos((meanLatitude * Math.PI) / 180);
  const northDegrees = first.latitude - second.latitude;
  const eastDegrees = (first.longitude - second.longitude) * longitudeScale;
  return Math.hypot(northDegrees, eastDegrees) * KM_PER_DEGREE;
}
