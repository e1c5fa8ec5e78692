import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            'domain/src/**/*.test.ts',
            'frontend/*.test.ts',
            'frontend/{components,services,hooks,locales}/**/*.test.ts',
          ],
        },
      },
      { extends: true, test: { name: 'api', include: ['backend/test/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'package', include: ['scripts/package.test.ts'], testTimeout: 1_200_000 },
      },
      {
        extends: true,
        test: { name: 'experiments', include: ['experiments/**/*.test.ts'], testTimeout: 1_200_000 },
      },
    ],
  },
});
