import { toRadians, type Coordinates } from '@zaure/domain/locations';
import { randomInt } from 'node:crypto';

const MIN_OFFSET_METRES = 150;
const MAX_OFFSET_METRES = 350;
const METRES_PER_DEGREE = 111_195;

/** Five decimal places are about one metre. More digits would identify the integer offset. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Store the result: the average of many offsets of one pin converges on the exact pin. */
export function generateApproximatePin({ latitude, longitude }: Coordinates): Coordinates {
  const offsetDegrees = randomInt(MIN_OFFSET_METRES, MAX_OFFSET_METRES) / METRES_PER_DEGREE;
  const bearing = toRadians(randomInt(360));
  const longitudeScale = Math.cos(toRadians(latitude));
  return {
    latitude: roundCoordinate(latitude + offsetDegrees * Math.cos(bearing)),
    longitude: roundCoordinate(longitude + (offsetDegrees * Math.sin(bearing)) / longitudeScale),
  };
}
