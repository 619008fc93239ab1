import type { ExpoConfig } from 'expo/config';
import unusedAndroidPermissions from './config/unusedAndroidPermissions.js';

const APP_ID = 'ng.zaure.app';
const BRAND_COLORS = { light: '#066FAE', dark: '#40B9F9' };

/** A debug build is compiled without the variable, and gets this configuration from Metro. */
function readServerUrl(): string | undefined {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an HTTPS URL in a release build, got ${serverUrl}`
    );
  }
  return serverUrl && new URL(serverUrl).origin;
}

const config: ExpoConfig = {
  name: 'Zaure',
  slug: 'zaure',
  scheme: 'zaure',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  // Metro's cache keeps the value that it inlined for process.env after the variable changes.
  extra: { serverUrl: readServerUrl(), sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
    },
    blockedPermissions: unusedAndroidPermissions,
  },
  plugins: [
    ['./config/withAndroidAccentColor.js', BRAND_COLORS],
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    // NavigationBar can restyle the bar only without the system's contrast scrim.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Zaure uses your location to show places near you and to set the pin of your listing.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Zaure uses the photos you choose for your listings and your profile.',
        cameraPermission:
          'Zaure uses the camera to take photos for your listings and your profile.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: BRAND_COLORS.light }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/icons/splash.png', backgroundColor: '#0F172A' },
      },
    ],
  ],
};

export default config;
