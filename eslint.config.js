const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const PURE_DIRECTORIES = ['geo', 'gpx', 'terrain'];
const SHARED_DIRECTORIES = ['core', 'ui', ...PURE_DIRECTORIES];
const TEST_FILES = ['**/*.test.js', 'test/**'];

const DEVICE_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/*',
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-status-bar',
  'react-native-android-widget',
  'react-native-ble-plx',
];

/** Allows `directory` to import from `allowedDirectories` only. */
function createImportZone(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: allowedDirectories.map((name) => `./${name}`),
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'output/', '**/.expo/'] },
  ...expoConfig,
  prettierConfig,
  {
    rules: {
      complexity: ['error', 10],
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These rules parse every imported package; the bundle check reports unresolved imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test'] },
            { target: './src/!(platform)/**', from: './src/platform' },
            { target: './src/!(app)/**', from: './src/app' },
            ...PURE_DIRECTORIES.map((name) => createImportZone(name, PURE_DIRECTORIES)),
            createImportZone('core', ['core', ...PURE_DIRECTORIES]),
            createImportZone('ui', SHARED_DIRECTORIES),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }] },
  },
  {
    files: [
      '**/*.mjs',
      '*.config.js',
      '**/metro.config.js',
      'functions/**',
      'plugins/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['**/*.mjs'], rules: { 'no-console': 'off' } },
  // Playwright fixtures receive a parameter named `use`, which is not a React hook.
  { files: ['test/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
