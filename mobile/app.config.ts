import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ng.zaure.app';

const config: ExpoConfig = {
  name: 'Zaure',
  slug: 'zaure',
  scheme: 'zaure',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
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
    ['expo-notifications', { icon: './assets/icons/notification.png', color: '#066FAE' }],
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
