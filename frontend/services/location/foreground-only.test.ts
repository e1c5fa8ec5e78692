import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const APP = fileURLToPath(new URL('../..', import.meta.url));

/** The Info.plist and the manifest as a build would write them, after every config plugin has run. */
function nativeConfiguration() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const json = execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: APP,
    env,
  });
  return JSON.parse(json)._internal.modResults;
}

test('the phone apps ask for foreground location only', () => {
  const { ios, android } = nativeConfiguration();
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.filter((name) => name.includes('LOCATION')).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
  expect(Object.keys(ios.infoPlist).filter((key) => key.startsWith('NSLocation'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('location');
});

test('only the punch and the business pin take a fix, and nothing watches the position', () => {
  const sources = ['app', 'components', 'contexts', 'hooks', 'services']
    .flatMap((folder) =>
      readdirSync(join(APP, folder), { recursive: true }).map((file) => join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file));
  const filesWith = (pattern) =>
    sources
      .filter((file) => pattern.test(readFileSync(join(APP, file), 'utf8')))
      .map((file) => file.replaceAll('\\', '/'))
      .sort();

  expect(filesWith(/'expo-location'|navigator\.geolocation/)).toEqual([
    'services/location/index.ts',
    'services/location/index.web.ts',
  ]);
  expect(filesWith(/from '@\/services\/location'/)).toEqual([
    'components/screens/business/FenceFields.tsx',
    'hooks/use-punch.ts',
  ]);
  expect(
    filesWith(/watchPosition|LocationUpdates|Geofencing|BackgroundPermissions|showsUserLocation/),
  ).toEqual([]);
});
