import { createRequire } from 'node:module';
import plugins from 'expo/config-plugins.js';

const APP_ID = process.env.APP_ID ?? 'app.householdbudget';
const BRAND_COLOUR = '#0369a1';
const CAMERA_REASON = 'Photograph a receipt to fill in an entry. Its text is read on this phone.';

// Android cannot allow plain HTTP for home networks alone, as iOS does, so a release build allows
// it only on request (the `home-network` profile in eas.json). Development builds always do.
const allowsPlainHttp = process.env.ALLOW_PLAIN_HTTP === '1';

// The queue of unsent Saves lives in AsyncStorage, which Android caps at 6 MB unless told otherwise.
const QUEUE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };
const withRoomForQueue = (config) =>
  plugins.withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== QUEUE_SIZE.key), QUEUE_SIZE],
  }));

export default ({ projectRoot }) => ({
  name: 'Household Budget',
  slug: 'household-budget',
  scheme: 'householdbudget',
  version: createRequire(`${projectRoot}/`)('../package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Reach your household’s server when it runs on your home network.',
    },
  },
  android: {
    package: APP_ID,
    // A restored database would come back without its key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    // Libraries ask for these by default. The system's photo picker needs no storage permission.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: 'Unlock your household’s money with Face ID.' }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a receipt or payment screenshot to fill in an entry.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOUR }],
    ['expo-build-properties', { android: { usesCleartextTraffic: allowsPlainHttp } }],
    withRoomForQueue,
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
});
