const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Layers of `src/`, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'lib',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
}));

const directoriesWithoutDeviceAccess = LAYERS.filter((layer) => layer !== 'services').map(
  (layer) => `src/${layer}`,
);

const TEST_FILES = ['test/**', '**/__tests__/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: { 'import/namespace': 'off', 'import/no-named-as-default': 'off' },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src', 'index.ts'], from: ['dev', 'test'] },
            {
              target: [...directoriesWithoutDeviceAccess, 'src/app.tsx'],
              from: ['src/services/device', 'src/widgets'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
      ],
    },
  },
  {
    files: ['{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
