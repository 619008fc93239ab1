import type { Coordinates } from '@zaure/domain/locations';
import { findEnclosingArea } from '@zaure/domain/searchMap';
import { CAMERA_LIMITS } from '../../../lib/mapCamera';
import type { MapCamera } from '../../../lib/mapTypes';

// Keeps markers clear of the header above them and the buttons below them.
const CAMERA_PADDING = { top: 170, right: 56, bottom: 170, left: 56 };
// About 1 km. A single point would otherwise give bounds with no size.
const MIN_SPAN_DEGREES = 0.01;
// MapLibre draws 360 degrees across this many points at zoom 0.
const WORLD_SIZE = 512;
const MARKER_WIDTH = 90;
const MARKER_HEIGHT = 38;

/** Shows every point, or the whole country when points is empty. */
export function createEnclosingCamera(points: Coordinates[]): MapCamera {
  const area = findEnclosingArea(points);
  if (!area) return { bounds: CAMERA_LIMITS.maxBounds, padding: CAMERA_PADDING };

  const margin = Math.max(MIN_SPAN_DEGREES - (area.east - area.west), 0) / 2;
  return {
    bounds: [area.west - margin, area.south - margin, area.east + margin, area.north + margin],
    padding: CAMERA_PADDING,
  };
}

/** A marker's size in degrees. Near the equator a degree has the same length on both axes. */
export function calculateMarkerSize(zoom: number): Coordinates {
  const degreesPerPoint = 360 / (WORLD_SIZE * 2 ** zoom);
  return { latitude: MARKER_HEIGHT * degreesPerPoint, longitude: MARKER_WIDTH * degreesPerPoint };
}
