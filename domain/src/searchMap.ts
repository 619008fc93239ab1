import type { ListingSummary } from './listings';
import type { Coordinates } from './locations';

export const MAX_MARKER_COUNT = 200;

export interface MapArea {
  north: number;
  south: number;
  east: number;
  west: number;
}

export type ListingMarker = Pick<
  ListingSummary,
  'id' | 'latitude' | 'longitude' | 'priceKobo' | 'priceUnit'
>;

export interface SearchMap {
  /** The first MAX_MARKER_COUNT results in the recommended order. */
  markers: ListingMarker[];
  /** True when more listings match, which a search of a smaller area reveals. */
  isCapped: boolean;
}

/** The coordinates are those of the first marker. */
export interface MarkerCluster extends Coordinates {
  markers: [ListingMarker, ...ListingMarker[]];
}

/**
 * Groups the markers that would overlap. markerSize is the height and width of one marker in
 * degrees at the current zoom, so the app clusters again after a zoom without a request.
 */
export function clusterMarkers(markers: ListingMarker[], markerSize: Coordinates): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  for (const marker of markers) {
    const { latitude, longitude } = marker;
    const overlappingCluster = clusters.find(
      (cluster) =>
        Math.abs(cluster.latitude - latitude) < markerSize.latitude &&
        Math.abs(cluster.longitude - longitude) < markerSize.longitude
    );
    if (overlappingCluster) overlappingCluster.markers.push(marker);
    else clusters.push({ latitude, longitude, markers: [marker] });
  }
  return clusters;
}

/** Returns the smallest area that contains every point, or undefined when points is empty. */
export function findEnclosingArea(points: Coordinates[]): MapArea | undefined {
  if (points.length === 0) return undefined;
  const latitudes = points.map((point) => point.latitude);
  const longitudes = points.map((point) => point.longitude);
  return {
    north: Math.max(...latitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    west: Math.min(...longitudes),
  };
}
