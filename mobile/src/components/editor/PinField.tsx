import type { Coordinates } from '@zaure/domain/locations';
import { useRef, type ReactElement } from 'react';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { isInsideMap, NEIGHBOURHOOD_ZOOM } from '../../lib/mapCamera';
import type { MapHandle, MapViewport } from '../../lib/mapTypes';
import { showToast } from '../../lib/toasts';
import { FieldLayout } from '../common/FieldLayout';
import { PillButton } from '../common/PillButton';
import { BaseMap } from '../map/BaseMap';
import { ExactPin } from '../map/MapPins';

interface PinFieldProps {
  initialCenter: Coordinates;
  error: string | undefined;
  onChange(pin: Coordinates): void;
}

/** Sets the pin by dragging the map under it, by a tap, or from the phone's position. */
export function PinField({ initialCenter, error, onChange }: PinFieldProps): ReactElement {
  const { canRequestPosition, isLocating, requestPosition } = useCurrentPosition();
  const mapRef = useRef<MapHandle>(null);
  const zoomRef = useRef(NEIGHBOURHOOD_ZOOM);

  function movePin(pin: Coordinates): void {
    mapRef.current?.moveCamera({ center: pin, zoom: zoomRef.current });
    onChange(pin);
  }

  function handleViewportChange({ center, zoom }: MapViewport, isUserGesture: boolean): void {
    zoomRef.current = zoom;
    // The map rounds a centre that it was given, which must not count as a moved pin.
    if (isUserGesture) onChange(center);
  }

  async function movePinToCurrentPosition(): Promise<void> {
    const position = await requestPosition();
    if (!position) return;
    if (isInsideMap(position)) movePin(position);
    else showToast('info', 'You are outside Nigeria. Move the map to place the pin.');
  }

  return (
    <>
      <FieldLayout label="Pin" hint="Move the map until the pin is on the property." error={error}>
        <BaseMap
          ref={mapRef}
          initialCamera={{ center: initialCenter, zoom: NEIGHBOURHOOD_ZOOM }}
          centerElement={<ExactPin />}
          onViewportChange={handleViewportChange}
          onPress={movePin}
          className="h-52 rounded-card border border-border"
        />
      </FieldLayout>
      {canRequestPosition && (
        <PillButton
          isCompact
          variant="tint"
          icon="navigate"
          label="Use my current location"
          isLoading={isLocating}
          onPress={movePinToCurrentPosition}
        />
      )}
    </>
  );
}
