import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'experiments/**', 'bench/**'];

/** Forbids the files to import from the layers, which lie above them. */
function below(files, layers, more = []) {
  const upward = {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    message: 'Imports run one way: see docs/architecture.md.',
  };
  return {
    files,
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [upward, ...more] }] },
  };
}

const zodStaysOut = {
  regex: '^(zod|@shift/domain/api/)',
  allowTypeImports: true,
  message: 'Take only types from the schemas, or zod lands in the first screen.',
};

export default defineConfig(
  globalIgnores(['**/dist/', 'data/', 'frontend/generated/', 'frontend/.expo/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // `tsc` checks the source's imports, and tests fail on theirs. These rules would repeat that, slowly.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Outside the app, a function named `use` is Playwright's, and `{}` is how a fixture asks for nothing.
    ignores: ['frontend/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    // Its files exist only after a build, and `tsc` would miss them if they were imported.
    files: ['frontend/constants/font-subsets.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  below(
    ['domain/src/**'],
    ['backend', 'frontend'],
    [{ regex: '^(node:|react|@shift/(back|front)end)', message: 'The domain has no I/O.' }],
  ),
  below(['backend/src/data/**'], ['services', 'controllers', 'http', 'jobs', 'realtime', 'cli']),
  below(
    ['backend/src/services/**', 'backend/src/external/**'],
    ['controllers', 'http', 'jobs', 'realtime', 'cli'],
  ),
  below(['backend/src/controllers/**'], ['data']),
  {
    files: ['backend/src/{services,controllers}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Promise',
          property: 'all',
          message: 'Await queries in turn: after one fails, the others would run on outside the transaction.',
        },
      ],
    },
  },
  below(['frontend/services/**'], ['app', 'components', 'hooks', 'contexts'], [zodStaysOut]),
  below(['frontend/services/input-rules/**'], ['app', 'components', 'hooks', 'contexts']),
  below(['frontend/hooks/**'], ['app', 'components'], [zodStaysOut]),
  below(['frontend/components/**'], ['app'], [zodStaysOut]),
  {
    files: ['frontend/{app,components}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'label',
              'placeholder',
              'message',
              'subtitle',
              'accessibilityLabel',
              'aria-label',
            ],
          },
          // A function's arguments are keys, formats and routes.
          callees: { exclude: [/./] },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
);
