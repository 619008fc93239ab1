import { expect, test } from 'vitest';
import { clusterMarkers, findEnclosingArea, type ListingMarker } from './searchMap';

function createMarker(id: string, latitude: number, longitude: number): ListingMarker {
  return { id, latitude, longitude, priceKobo: 20_000_00, priceUnit: 'night' };
}

const MARKERS = [
  createMarker('a', 6.45, 3.47),
  createMarker('b', 6.6, 3.34),
  createMarker('c', 6.455, 3.485),
];

test.each([
  [{ latitude: 0.01, longitude: 0.02 }, [['a', 'c'], ['b']]],
  [{ latitude: 0.01, longitude: 0.01 }, [['a'], ['b'], ['c']]],
])('groups the markers that overlap at size %j', (markerSize, expectedIds) => {
  const clusters = clusterMarkers(MARKERS, markerSize);

  expect(clusters.map(({ markers }) => markers.map(({ id }) => id))).toEqual(expectedIds);
});

test('encloses every marker', () => {
  expect(findEnclosingArea(MARKERS)).toEqual({ north: 6.6, south: 6.45, east: 3.485, west: 3.34 });
});
