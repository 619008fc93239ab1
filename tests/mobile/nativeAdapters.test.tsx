import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useCurrentPosition } from '@zaure/mobile/src/hooks/useCurrentPosition';
import { playSelectionHaptic, playSuccessHaptic } from '@zaure/mobile/src/lib/haptics';
import { pickPhotos, requestPhotoAccess } from '@zaure/mobile/src/lib/photoPicker';
import { NativeAppearance } from '@zaure/mobile/src/native/NativeAppearance';
import { NativeDatePickerDialog } from '@zaure/mobile/src/native/NativeDatePickerDialog';
import { NativePhotoViewer } from '@zaure/mobile/src/native/NativePhotoViewer';
import { nativePush } from '@zaure/mobile/src/native/nativePush';
import { NativeWebPage } from '@zaure/mobile/src/native/NativeWebPage';
import { updatePreferences } from '@zaure/mobile/src/stores/preferencesStore';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Appearance, Platform } from 'react-native';

jest.mock('expo-image-picker');
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 6.6, longitude: 3.34 } }),
}));

function setPlatform(name, version?) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

describe('haptics on Android', () => {
  test('play a selection through the touch feedback API', () => {
    setPlatform('android', 29);

    playSelectionHaptic();

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  });

  test.each([
    [29, 'long-press'],
    [30, 'confirm'],
  ])('play a success at API level %i as %s', (apiLevel, expectedEffect) => {
    setPlatform('android', apiLevel);

    playSuccessHaptic();

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expectedEffect);
  });
});

describe('the photo picker', () => {
  test.each([
    ['android', 28, false],
    ['android', 29, true],
    ['ios', '18.0', true],
  ])('reports camera access without storage on %s %s as %s', async (name, version, expected) => {
    setPlatform(name, version);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    const isGranted = await requestPhotoAccess('camera');

    expect(isGranted).toBe(expected);
  });

  test('returns no URIs when the user cancels', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    const photoUris = await pickPhotos('camera', 1);

    expect(photoUris).toEqual([]);
  });
});

describe('a location permission that Android reports as denied', () => {
  const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: true };

  async function renderPositionHook() {
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const { result } = renderHook(useCurrentPosition, {
      wrapper: (props) => <QueryClientProvider client={client} {...props} />,
    });
    await waitFor(() => expect(client.isFetching()).toBe(0));
    return result;
  }

  beforeEach(() => Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED_PERMISSION));

  test('can be requested when it was granted only for the previous launch', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    const previousLaunch = await renderPositionHook();
    await act(() => previousLaunch.current.requestPosition());

    const result = await renderPositionHook();

    await waitFor(() => expect(result.current.canRequestPosition).toBe(true));
  });

  test('cannot be requested after the user refuses the next prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    updatePreferences({ wasLocationGranted: true });
    const result = await renderPositionHook();

    await act(() => result.current.requestPosition());

    expect(result.current.canRequestPosition).toBe(false);
  });
});

test.each([
  ['https://tours.example/room', true],
  ['about:srcdoc', true],
  ['tel:08030000000', false],
  ['zaure://bookings', false],
])('the web view allows a navigation to %s: %s', (url, expected) => {
  render(<NativeWebPage url="https://tours.example" />);

  const isAllowed = screen.getByTestId('web-view').props.onShouldStartLoadWithRequest({ url });

  expect(isAllowed).toBe(expected);
});

test('the Android date dialog keeps its callbacks when the form renders again', () => {
  setPlatform('android');
  const dates = { initialDate: '2027-02-01', minDate: '2027-02-01', maxDate: '2028-08-01' };
  render(<NativeDatePickerDialog {...dates} />);
  const { onValueChange } = screen.getByTestId('date-time-picker').props;

  screen.rerender(<NativeDatePickerDialog {...dates} />);

  expect(screen.getByTestId('date-time-picker').props.onValueChange).toBe(onValueChange);
});

test('the photo viewer keeps its image sources when the screen renders again', () => {
  const props = { urls: ['https://api.zaure.example/1.jpg'], renderHeader: () => null };
  render(<NativePhotoViewer {...props} />);
  const { images } = screen.getByTestId('image-viewing').props;

  screen.rerender(<NativePhotoViewer {...props} />);

  expect(screen.getByTestId('image-viewing').props.images).toBe(images);
});

test.each([
  ['ios', 1],
  ['android', 0],
])('the badge count reaches the %s library %i times', async (name, expectedCallCount) => {
  setPlatform(name);

  await nativePush.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s appearance sets the native colour scheme to %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  updatePreferences({ appearance });

  render(<NativeAppearance />);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
