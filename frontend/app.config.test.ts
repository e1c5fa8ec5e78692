import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { LANGUAGES } from '@shift/domain/languages';
import { beforeAll, expect, test } from 'vitest';
import english from './locales/en.json';

/** The Info.plist and the manifest as a build would write them, after every config plugin has run. */
function configure(API_URL) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { ...process.env, API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { locales, _internal } = JSON.parse(json);
  return { locales, ios: _internal.modResults.ios, android: _internal.modResults.android.manifest.manifest };
}

let ios, android, locales;
beforeAll(() => ({ ios, android, locales } = configure('https://shifts.example.com')));

test('the phone apps ask for foreground location only, and for nothing that they do not use', () => {
  const permissions = android['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(Object.fromEntries(prompts)).toEqual({
    NSLocationWhenInUseUsageDescription: english.systemPrompts.location,
    NSCameraUsageDescription: english.systemPrompts.camera,
    NSPhotoLibraryUsageDescription: english.systemPrompts.photos,
  });
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('each language has its own prompts, without quotes, which Expo would not escape', () => {
  const prompts = LANGUAGES.flatMap((language) => Object.values(locales[language].ios));
  expect(new Set(prompts).size).toBe(3 * LANGUAGES.length);
  expect(prompts.join()).not.toMatch(/["\\]/);
});

test("the server's invite and reset links open the app", () => {
  const links = android.application[0].activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );
  expect(links.data.map(({ $ }) => $['android:host'] + $['android:path'])).toEqual([
    'shifts.example.com/join',
    'shifts.example.com/reset',
  ]);
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:shifts.example.com']);
});
