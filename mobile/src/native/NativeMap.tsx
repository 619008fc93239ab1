import {
  Camera,
  Map as MapLibreMap,
  Marker,
  type CameraBoundsStop,
  type CameraCenterStop,
  type CameraRef,
  type MapRef,
  type ViewState,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createMapStyle, type MapAssetUrls } from '../lib/mapAssets';
import { CAMERA_ANIMATION_MS, CAMERA_LIMITS, toCoordinates, toLngLat } from '../lib/mapCamera';
import type { MapAnnotation, MapCamera, MapProps, MapViewport } from '../lib/mapTypes';
import { loadMapAssets } from './nativeMapAssets';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function toCameraStop(camera: MapCamera): CameraCenterStop | CameraBoundsStop {
  if ('bounds' in camera) return camera;
  return { center: toLngLat(camera.center), zoom: camera.zoom, padding: NO_PADDING };
}

function toViewport({ center, zoom, bounds }: ViewState): MapViewport {
  return { center: toCoordinates(center), zoom, bounds };
}

function isUserGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  // Android also sets userInteraction for an animation that the app started.
  return Platform.OS === 'android' ? userInteraction && !animated : userInteraction;
}

function NativeMarker({ marker }: { marker: MapAnnotation }): ReactElement {
  return (
    <Marker
      id={marker.id}
      lngLat={toLngLat(marker.coordinates)}
      onPress={(event) => {
        // The event would bubble to the map's own onPress.
        event.stopPropagation();
        marker.onPress();
      }}>
      <View
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => marker.onPress()}>
        {marker.element}
      </View>
    </Marker>
  );
}

export function NativeMap({
  ref,
  initialCamera,
  colorScheme,
  markers = [],
  onViewportChange,
  onPress,
  onLoad,
  onError,
}: MapProps): ReactElement | null {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const [assetUrls, setAssetUrls] = useState<MapAssetUrls>();
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialViewState] = useState(() => toCameraStop(initialCamera));
  const [requestedCamera, setRequestedCamera] = useState<MapCamera>();
  const mapStyle = useMemo(
    () => assetUrls && createMapStyle(colorScheme, assetUrls),
    [colorScheme, assetUrls]
  );

  const handleAssetError = useEffectEvent(onError);
  useEffect(() => {
    loadMapAssets().then(setAssetUrls, () => handleAssetError());
  }, []);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => setRequestedCamera({ ...camera }) }));
  useEffect(() => {
    // setStop throws until the native view exists.
    if (!isLoaded || !requestedCamera) return;
    void cameraRef.current?.setStop({ ...toCameraStop(requestedCamera), duration, easing: 'ease' });
  }, [isLoaded, requestedCamera, duration]);

  async function handleLoad(): Promise<void> {
    setIsLoaded(true);
    onLoad();
    const viewState = await mapRef.current?.getViewState();
    if (viewState) onViewportChange?.(toViewport(viewState), false);
  }

  if (!mapStyle) return null;
  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent }) =>
        onViewportChange?.(toViewport(nativeEvent), isUserGesture(nativeEvent))
      }
      onDidFinishLoadingMap={handleLoad}
      onDidFailLoadingMap={() => onError()}>
      <Camera ref={cameraRef} initialViewState={initialViewState} {...CAMERA_LIMITS} />
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapLibreMap>
  );
}
