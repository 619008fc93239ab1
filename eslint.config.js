import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

// A directory imports only from the directories after it.
const MOBILE_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'api', 'stores', 'lib'].map(
  (directory) => `./mobile/src/${directory}`
);

const importZones = [
  { target: './domain', from: ['./server', './mobile', './dev', './tests'] },
  { target: './server', from: ['./mobile', './dev', './tests'] },
  { target: './mobile', from: ['./server', './dev', './tests'] },
  { target: './server/src/lib', from: './server/src/modules' },
  { target: './server/src/**/*.repository.ts', from: './server/src/**/*.{service,routes}.ts' },
  { target: './server/src/**/*.service.ts', from: './server/src/**/*.routes.ts' },
  ...MOBILE_LAYERS.map((target, index) => ({
    target,
    from: ['./mobile/src/native', ...MOBILE_LAYERS.slice(0, index)],
  })),
];

const TEST_GLOBAL_NAMES = [
  '__dirname',
  'afterAll',
  'afterEach',
  'beforeAll',
  'beforeEach',
  'Buffer',
  'describe',
  'expect',
  'jest',
  'NodeJS',
  'test',
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'dev/.data', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{domain,server,mobile,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts', 'dev/screenshots/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // tsc does not check these files, so a missing import would fail only at run time.
    files: ['tests/**', 'dev/screenshots/**'],
    languageOptions: {
      globals: Object.fromEntries(TEST_GLOBAL_NAMES.map((name) => [name, 'readonly'])),
    },
    rules: { 'no-undef': 'error' },
  },
]);
