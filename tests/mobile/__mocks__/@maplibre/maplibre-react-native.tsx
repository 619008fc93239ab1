import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const LAGOS_VIEW_STATE = { center: [3.4, 6.5], zoom: 11, bounds: [3.2, 6.3, 3.6, 6.7] };

export const setCameraStop = jest.fn();

/** Finishes loading as soon as it is mounted, with its camera over Lagos. */
export function Map({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ getViewState: async () => LAGOS_VIEW_STATE }));
  const finishLoading = useEffectEvent(props.onDidFinishLoadingMap);
  useEffect(() => {
    finishLoading();
  }, []);
  return <View testID="map" {...props} />;
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setStop: setCameraStop }));
  return <View testID="map-camera" {...props} />;
}

export function Marker({ onPress, ...props }) {
  return (
    <View
      testID="map-marker"
      {...props}
      onPress={(event = { stopPropagation: jest.fn() }) => onPress(event)}
    />
  );
}
