import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

interface Target {
  label: string;
  sources: string[];
  output: string;
  build(): unknown;
}

const NO_SOURCE = /^(\..*|node_modules|dist|generated|ios|android|test|expo-env\.d\.ts|.*\.test\.tsx?)$/;

const TARGETS: Record<string, Target> = {
  server: {
    label: 'the server',
    sources: [
      'package.json',
      'package-lock.json',
      'scripts/build.ts',
      'domain',
      'backend/src',
      'frontend/locales',
    ],
    output: 'backend/dist',
    build: () =>
      buildSync({
        entryPoints: ['backend/src/cli/main.ts', 'backend/src/cli/serve.ts'],
        outdir: 'backend/dist',
        bundle: true,
        splitting: true,
        // A node keeps its source in memory. Names stay, for stack traces.
        minifyWhitespace: true,
        lineLimit: 200,
        legalComments: 'linked',
        platform: 'node',
        format: 'esm',
        // The root's dependencies bring binaries or other files of their own, so they cannot be bundled.
        external: Object.keys(manifest.dependencies),
        banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
      }),
  },
  web: {
    label: 'the web app, which takes a few minutes the first time',
    sources: ['package-lock.json', 'domain', 'frontend'],
    output: 'frontend/dist',
    // Progress goes to stderr, because scripts read the tarball's name from the output of `npm pack`.
    build: () =>
      execSync('node --import tsx frontend/scripts/build-web.ts', {
        stdio: ['ignore', process.stderr, process.stderr],
      }),
  },
};

function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NO_SOURCE.test(name));
  return names.sort().flatMap((name) => filesAt(join(path, name)));
}

function buildIfStale({ label, sources, output, build }: Target): void {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesAt)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error(`Building ${label} …`);
  rmSync(output, { recursive: true, force: true });
  build();
  writeFileSync(stamp, fingerprint);
}

const [only] = process.argv.slice(2);
for (const [name, target] of Object.entries(TARGETS)) if (!only || name === only) buildIfStale(target);
