import type { NumberSchema } from 'yup';
import { createIntegerSchema } from './validation';

export type LocationKind = 'state' | 'lga' | 'city' | 'town' | 'neighbourhood';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A gazetteer entry. Names repeat across states, so records refer to the id. */
export interface Location extends Coordinates {
  id: number;
  name: string;
  kind: LocationKind;
  /** Null for a state. */
  lga: string | null;
  state: string;
}

const MAX_LOCATION_ID = 2 ** 31 - 1;

export function createLocationIdSchema(): NumberSchema {
  return createIntegerSchema('the area', 1, MAX_LOCATION_ID);
}

/** "Lekki Phase 1, Eti-Osa, Lagos", with a repeated name written once. */
export function formatLocation({ name, kind, lga, state }: Location): string {
  // A city can span several LGAs, and lga is only that of its centre.
  const names = lga === null || kind === 'city' ? [name, state] : [name, lga, state];
  return [...new Set(names)].join(', ');
}

/** "Lagos", "lagos." and "Lagos State" have one key. */
function toAreaKey(name: string): string {
  return name.toLowerCase().replace(/( state)?\.?$/, '');
}

/** "14 Unity Close, Ikeja, Lagos", whether or not the owner typed the area in `address`. */
export function formatFullAddress(address: string, location: Location): string {
  const locationText = formatLocation(location);
  const areaKeys = [...locationText.split(', '), 'Nigeria'].map(toAreaKey);
  const streetParts = address
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part !== '' && !areaKeys.includes(toAreaKey(part)));
  return [...streetParts, locationText].join(', ');
}

const EARTH_RADIUS_KM = 6371;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
