const SUPPORT = '<rootDir>/test/screens/support';

/** React Native is written in Flow, and tests need `jest.mock` hoisted. For the rest, esbuild is far quicker. */
const NEEDS_BABEL = /node_modules.(@?react-native|jest-expo)[^\w-]|frontend.test\W|\.test\.tsx/;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  // Files that end in .test.ts are vitest's.
  testMatch: ['**/*.test.tsx'],
  globalSetup: `${SUPPORT}/start-backend.ts`,
  setupFilesAfterEnv: [`${SUPPORT}/like-hermes.ts`, `${SUPPORT}/native-modules.ts`],
  transform: {
    [`^(?!.*(${NEEDS_BABEL.source})).*\\.[jt]sx?$`]: [`${SUPPORT}/esbuild-transformer.js`, { platform }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@?expo|@notifee|color|gifted-charts|uuid)',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest has no XMLHttpRequest, so the calls go out through axios's build for Node.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  testTimeout: 300_000,
};
