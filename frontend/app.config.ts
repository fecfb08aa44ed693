import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BLUE = '#2563eb';

const appId = process.env.APP_ID || 'app.barrelracingrecord';
const androidMapsKey = process.env.ANDROID_MAPS_KEY || undefined;
/** Release builds refuse plain HTTP, unless they are made for a server that speaks nothing else. */
const plainHttp = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http://') ?? false;

const photosPermission = 'Choose videos of your runs and photos of your horses.';
const locationWhenInUsePermission =
  'Find events and horses near you, place an arena, and count the miles of a trip.';
const locationAlwaysPermission =
  'Keep counting the miles of a trip that you started while you use maps or the phone is locked.';

const config: ExpoConfig = {
  name: 'Barrel Racing Record',
  slug: 'barrel-racing-record',
  scheme: 'barrelracingrecord',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // The player turns to landscape, so the system must allow it.
  orientation: 'default',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Reach your own server when it is on this Wi-Fi network.',
      NSAppTransportSecurity: plainHttp
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLUE },
    // Without it, Android 12 and later may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/without-push',
    './plugins/with-upload-service',
    './plugins/with-large-storage',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: plainHttp } }],
    [
      'expo-image-picker',
      {
        photosPermission,
        cameraPermission: 'Film your runs and photograph your horses.',
        microphonePermission: 'Record sound with the videos of your runs.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysPermission,
        locationAlwaysAndWhenInUsePermission: locationAlwaysPermission,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        // A foreground service that the rider starts needs only the "while using" permission.
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Save a video of a run to your photo library.',
        // The system's picker needs no permission, and saving reads nothing.
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: BLUE }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#f8fafc',
        dark: { backgroundColor: '#0f172a' },
      },
    ],
    'expo-video',
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { hasAndroidMapsKey: androidMapsKey !== undefined },
  experiments: { baseUrl: '/app' },
};

export default config;
