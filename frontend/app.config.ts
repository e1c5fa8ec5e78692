import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import type english from './locales/en.json';
import { version } from './package.json';

const APP_ID = process.env.APP_ID || 'app.shiftplanning.mobile';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const apiUrl = process.env.API_URL || undefined;
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

if (apiUrl && !/^https?:\/\/[^/]+\/?$/.test(apiUrl))
  throw new Error(`API_URL must look like https://shifts.example.com, but is ${apiUrl}`);

const BLUE = '#0074B0';

/** Phones hand only https links to an app. */
const linkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).hostname] : [];
const LINK_PATHS = ['/join', '/reset'];

/** Libraries ask for these. WRITE_EXTERNAL_STORAGE stays, since the camera needs it before Android 10. */
const UNUSED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
];

const LOCALES_DIR = join(__dirname, 'locales');
const languages = readdirSync(LOCALES_DIR)
  .filter((file) => file.endsWith('.json'))
  .map((file) => basename(file, '.json'));

/** Why iOS is asked for each permission. Android words its prompts itself. */
function promptsIn(language: string): Record<string, string> {
  const texts: typeof english = JSON.parse(readFileSync(join(LOCALES_DIR, `${language}.json`), 'utf8'));
  return {
    NSLocationWhenInUseUsageDescription: texts.systemPrompts.location,
    NSCameraUsageDescription: texts.systemPrompts.camera,
    NSPhotoLibraryUsageDescription: texts.systemPrompts.photos,
  };
}

/** Runs only when a native project is made, since the web build needs no address. */
const withRequiredApiUrl: ConfigPlugin<'ios' | 'android'> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (project) => {
      if (!apiUrl) throw new Error("Set API_URL to your server's address. See docs/phone-app.md.");
      return project;
    },
  ]);

/** Android shows only a notification icon's outline, which for the app's icon is a blank disc. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      const drawables = join(project.modRequest.platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      cpSync(join(__dirname, 'assets/notification.png'), join(drawables, 'ic_notification.png'));
      return project;
    },
  ]);

const config: ExpoConfig = {
  name: 'Shift Planning',
  slug: 'restaurant-shift-planning',
  version,
  scheme: 'shiftplanning',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  // Left out of the web build, which would carry them in its first download.
  ...(apiUrl && {
    locales: Object.fromEntries(languages.map((language) => [language, { ios: promptsIn(language) }])),
  }),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...promptsIn('en') },
    ...(linkHosts.length > 0 && { associatedDomains: linkHosts.map((host) => `applinks:${host}`) }),
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    // Tokens and queued edits stay on the phone.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATHS.map((path) => ({ scheme: 'https', host, path })),
    })),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    ['expo-localization', { supportedLocales: languages }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-build-properties',
      {
        android: {
          // Notifee registers its own repository too late for the way that Expo runs Gradle.
          extraMavenRepos: [
            join(dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs'),
          ],
          usesCleartextTraffic: apiUrl?.startsWith('http:'),
        },
      },
    ],
  ],
  extra: {
    /** The server's address without `/api`. Left out, the web app talks to the server that sent it. */
    apiUrl,
    hasAndroidMapsKey: Boolean(androidMapsKey),
  },
};

export default withRequiredApiUrl(withRequiredApiUrl(withNotificationIcon(config), 'android'), 'ios');
