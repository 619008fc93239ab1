import type { Coordinates } from '@zaure/domain/locations';
import type { ReactElement, Ref } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { ColorScheme } from '../theme/colors';

export type MapBounds = [west: number, south: number, east: number, north: number];

export type MapCamera =
  { center: Coordinates; zoom: number } | { bounds: MapBounds; padding: EdgeInsets };

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: MapBounds;
}

/** A view that is centred on a point of the map. */
export interface MapAnnotation {
  id: string;
  coordinates: Coordinates;
  /** The map detects the press, so the element contains no Pressable. */
  element: ReactElement;
  accessibilityLabel: string;
  onPress(): void;
}

export interface MapHandle {
  /** Animates the camera. A call before the map has loaded takes effect when it loads. */
  moveCamera(camera: MapCamera): void;
}

/** The map fills its parent. */
export interface MapProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: ColorScheme;
  markers?: MapAnnotation[];
  /** Called when the map has loaded and whenever the camera stops. */
  onViewportChange?(viewport: MapViewport, isUserGesture: boolean): void;
  /** Called for a press outside every marker. */
  onPress?(coordinates: Coordinates): void;
  onLoad(): void;
  onError(): void;
}
