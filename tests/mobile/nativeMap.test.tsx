import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { setCameraStop } from '@maplibre/maplibre-react-native';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BaseMap } from '@zaure/mobile/src/components/map/BaseMap';
import { DeviceContext } from '@zaure/mobile/src/lib/device';
import { NativeMap } from '@zaure/mobile/src/native/NativeMap';
import { PaletteProvider } from '@zaure/mobile/src/theme/PaletteProvider';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const IKEJA = { latitude: 6.6, longitude: 3.34 };
const ABUJA_VIEW_STATE = { center: [7.5, 9], zoom: 10, bounds: [7, 8.5, 8, 9.5] };

function renderMap(props = {}, colorScheme = 'light') {
  render(
    <DeviceContext value={{ Map: NativeMap }}>
      <PaletteProvider colorScheme={colorScheme}>
        <NavigationContainer>
          <BottomSheetModalProvider>
            <BaseMap className="flex-1" initialCamera={{ center: IKEJA, zoom: 12 }} {...props} />
          </BottomSheetModalProvider>
        </NavigationContainer>
      </PaletteProvider>
    </DeviceContext>,
    { wrapper: GestureHandlerRootView }
  );
}

async function getMapStyle() {
  const map = await screen.findByTestId('map');
  return JSON.parse(map.props.mapStyle);
}

async function emitRegionChange(flags) {
  const nativeEvent = { ...ABUJA_VIEW_STATE, ...flags };
  fireEvent(await screen.findByTestId('map'), 'regionDidChange', { nativeEvent });
}

test('refers to local files only', async () => {
  renderMap();

  const urls = JSON.stringify(await getMapStyle()).match(/\w+:\/\/[^"]+/g);

  expect(urls).toEqual([
    'file:///mock/cache/map-glyphs/{fontstack}/{range}.pbf',
    'pmtiles://file:///mock/cache/extracted-asset',
  ]);
});

test('extracts the glyphs of every font that the style uses', async () => {
  renderMap();

  const { glyphs, layers } = await getMapStyle();
  const fontNames = new Set(layers.flatMap((layer) => layer.layout?.['text-font'] ?? []));
  const files = [...fontNames].map(
    (fontName) => new File(glyphs.replace('{fontstack}/{range}', `${fontName}/0-255`))
  );

  expect(files.map((file) => file.exists)).toEqual([true, true, true]);
});

test('uses the dark style in the dark colour scheme', async () => {
  renderMap({}, 'dark');

  const style = await getMapStyle();

  expect(style.name).toBe('Nigeria dark');
});

test('limits the camera to what the archive covers', async () => {
  renderMap();

  const camera = await screen.findByTestId('map-camera');

  expect(camera.props).toMatchObject({ minZoom: 4, maxZoom: 14, maxBounds: [2.5, 4, 14.8, 14] });
});

test('applies a camera move that was requested before the map loaded', async () => {
  const ref = createRef();
  renderMap({ ref });

  act(() => ref.current.moveCamera({ center: { latitude: 9, longitude: 7.5 }, zoom: 10 }));

  await waitFor(() =>
    expect(setCameraStop).toHaveBeenCalledWith(
      expect.objectContaining({ center: [7.5, 9], zoom: 10 })
    )
  );
});

test('reports the viewport after a drag', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await emitRegionChange({ userInteraction: true, animated: false });

  expect(onViewportChange).toHaveBeenCalledWith(
    { center: { latitude: 9, longitude: 7.5 }, zoom: 10, bounds: [7, 8.5, 8, 9.5] },
    true
  );
});

test('does not report an animation that the app started as a gesture', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  await emitRegionChange({ userInteraction: Platform.OS === 'android', animated: true });

  expect(onViewportChange).toHaveBeenCalledWith(expect.objectContaining({ zoom: 10 }), false);
});

test('keeps a marker press from reaching the map', async () => {
  const marker = {
    id: 'listing',
    coordinates: IKEJA,
    element: <Text>₦21k</Text>,
    accessibilityLabel: 'Studio in Ikeja',
    onPress: jest.fn(),
  };
  const pressEvent = { stopPropagation: jest.fn() };
  renderMap({ markers: [marker] });

  fireEvent.press(await screen.findByRole('button', { name: 'Studio in Ikeja' }), pressEvent);

  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(pressEvent.stopPropagation).toHaveBeenCalledTimes(1);
});

test('reloads a map that failed', async () => {
  renderMap();
  fireEvent(await screen.findByTestId('map'), 'didFailLoadingMap');

  fireEvent.press(screen.getByRole('button', { name: 'Reload map' }));

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('opens the full credit from the attribution', async () => {
  renderMap();
  await screen.findByTestId('map');

  fireEvent.press(screen.getByRole('button', { name: 'Map data credits' }));

  expect(
    await screen.findByText(/GeoNames \(CC BY 4\.0\).*GSHHG.*Natural Earth/)
  ).toBeOnTheScreen();
});
