import { createMapStyle } from '@zaure/mobile/src/lib/mapAssets';
import {
  CAMERA_ANIMATION_MS,
  CAMERA_LIMITS,
  toCoordinates,
  toLngLat,
} from '@zaure/mobile/src/lib/mapCamera';
import type {
  MapAnnotation,
  MapCamera,
  MapProps,
  MapViewport,
} from '@zaure/mobile/src/lib/mapTypes';
import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { PREVIEW_ASSET_URLS } from './previewMapAssets';

function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  if ('bounds' in camera) map.fitBounds(camera.bounds, { padding: camera.padding, duration });
  else map.easeTo({ center: toLngLat(camera.center), zoom: camera.zoom, duration });
}

function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: toCoordinates(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapAnnotation }): ReactElement {
  const transform = useSyncExternalStore(
    (onChange) => map.on('move', onChange).unsubscribe,
    () => {
      const { x, y } = map.project(toLngLat(marker.coordinates)).round();
      return `translate(${x}px, ${y}px) translate(-50%, -50%)`;
    }
  );

  return (
    <button
      aria-label={marker.accessibilityLabel}
      onClick={() => marker.onPress()}
      style={{ all: 'unset', position: 'absolute', cursor: 'pointer', transform }}>
      {marker.element}
    </button>
  );
}

export function PreviewMap({
  ref,
  initialCamera,
  colorScheme,
  markers = [],
  onViewportChange,
  onPress,
  onLoad,
  onError,
}: MapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const [requestedCamera, setRequestedCamera] = useState<MapCamera>();
  const mapStyle = createMapStyle(colorScheme, PREVIEW_ASSET_URLS);

  const reportViewport = useEffectEvent((map: MapLibreMap, isUserGesture: boolean) =>
    onViewportChange?.(getViewport(map), isUserGesture)
  );
  const handleClick = useEffectEvent((event: MapMouseEvent) =>
    onPress?.(toCoordinates(event.lngLat.toArray()))
  );
  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new MapLibreMap({
      ...CAMERA_LIMITS,
      container,
      style: JSON.parse(mapStyle),
      attributionControl: false,
      dragRotate: false,
    });
    moveCamera(map, initialCamera, 0);
    map.getCanvas().tabIndex = -1;
    map.on('error', onError);
    map.on('click', (event) => handleClick(event));
    map.on('moveend', (event) => reportViewport(map, event.originalEvent !== undefined));
    map.on('load', () => {
      setLoadedMap(map);
      onLoad();
      reportViewport(map, false);
    });
    return map;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    return () => map.remove();
  }, []);

  useEffect(() => {
    loadedMap?.setStyle(JSON.parse(mapStyle));
  }, [loadedMap, mapStyle]);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => setRequestedCamera({ ...camera }) }));
  useEffect(() => {
    if (loadedMap && requestedCamera) moveCamera(loadedMap, requestedCamera, CAMERA_ANIMATION_MS);
  }, [loadedMap, requestedCamera]);

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, touchAction: 'none' }} />
      {loadedMap &&
        markers.map((marker) => <PreviewMarker key={marker.id} map={loadedMap} marker={marker} />)}
    </div>
  );
}
