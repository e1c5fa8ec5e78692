import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const APP = fileURLToPath(new URL('../..', import.meta.url));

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
