const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import the layers listed after it, and none listed before it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['backup'],
  ['processing'],
  ['widget'],
  ['db', 'i18n', 'theme'],
  ['services'],
  ['domain'],
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, layerIndex) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, layerIndex + 1).flat()),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const boundaryZones = [
  {
    target: toPaths(['navigation', 'screens', 'components']),
    from: toPaths(['db', 'processing', 'backup']),
    message: 'The UI reaches data through src/store.',
  },
  {
    target: [...toPaths(LAYERS.flat()), './App.tsx', './dev'],
    from: ['./src/device', './modules'],
    message: 'Only index.ts imports the Android implementations.',
  },
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './benchmarks', './__tests__'],
    message: 'The app imports no development code.',
  },
];

module.exports = defineConfig([
  { ignores: ['android', 'dist', 'dev/dist', '**/.expo', 'playwright-report', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**', 'sqlcipher/**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react)', message: 'src/domain is pure.' }] },
      ],
      'no-restricted-globals': ['error', { name: 'Date', message: 'Pass the instant in.' }],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
