import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.shiftplanning.mobile';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;
const BLUE = '#0074B0';

const config: ExpoConfig = {
  name: 'Shift Planning',
  slug: 'restaurant-shift-planning',
  version: '0.1.0',
  scheme: 'shiftplanning',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Tokens and queued edits stay on the phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is checked once when you clock in or out, or set the business pin. You are never tracked.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes the photo of a sick note.',
        photosPermission: 'You can attach the photo of a sick note.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { backgroundColor: BLUE }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    'expo-font',
    'expo-localization',
  ],
  extra: {
    /** The server's address without `/api`. Left out, the web app talks to the server that sent it. */
    apiUrl: process.env.API_URL,
    hasAndroidMapsKey: Boolean(androidMapsKey),
  },
};

export default config;
