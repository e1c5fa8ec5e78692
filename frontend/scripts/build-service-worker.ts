import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { APP_DIR, DIST_DIR } from './files';

const LARGEST_FILE_BYTES = 10 * 1024 * 1024;

/** Writes `sw.js` with the list of the exported files, so that any change to the app makes a new worker. */
export async function buildServiceWorker(): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: DIST_DIR,
    globPatterns: ['**/*.{html,js,css,woff2,ttf,svg,png,webmanifest}'],
    // By default, Workbox skips the assets that Expo exports from packages.
    globIgnores: ['sw.js'],
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [path.join(APP_DIR, 'service-worker/sw.ts')],
    outfile: path.join(DIST_DIR, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}
