const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE = './mobile/src';

/** Returns an `import/no-restricted-paths` zone: `layer` cannot import from `forbiddenLayers`. */
function forbidLayers(layer, forbiddenLayers) {
  return {
    target: `${SOURCE}/${layer}`,
    from: forbiddenLayers.map((name) => `${SOURCE}/${name}`),
    message: 'Imports run one way: navigation -> features -> store -> domain.',
  };
}

const FEATURES = require('node:fs').readdirSync(`${__dirname}/${SOURCE}/features`);

const IMPORT_ZONES = [
  {
    target: [SOURCE, './mobile/index.js'],
    from: ['./mobile/dev', './mobile/test', './mobile/e2e'],
    message: 'The release must work without dev/, test/ and e2e/.',
  },
  forbidLayers('domain', [
    'store',
    'services',
    'components',
    'hooks',
    'features',
    'navigation',
    'theme',
  ]),
  forbidLayers('catalog', [
    'domain',
    'store',
    'services',
    'components',
    'hooks',
    'features',
    'navigation',
  ]),
  forbidLayers('services', ['store', 'features', 'navigation']),
  forbidLayers('store', ['components', 'hooks', 'features', 'navigation']),
  forbidLayers('components', ['features', 'navigation']),
  forbidLayers('hooks', ['features', 'navigation']),
  forbidLayers('features', ['navigation']),
  ...FEATURES.map((feature) => ({
    target: `${SOURCE}/features/${feature}`,
    from: `${SOURCE}/features`,
    except: [`./${feature}`],
    message: 'Features share code through components/shared, hooks, store and catalog.',
  })),
];

const NETWORK_MESSAGE = 'Only src/services/api may use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_IMPORTS = { group: ['axios', 'axios/*', 'expo/fetch'], message: NETWORK_MESSAGE };
const TEST_FILES = ['**/*.test{,.ios,.android}.{js,jsx}'];

module.exports = defineConfig([
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.venv/',
    '**/.expo/',
    '**/.cache/',
    '**/test-results/',
  ]),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(Identifier, JSXIdentifier)[name=/^(takePicture|takePictureAsync|recordAsync|onBarcodeScanned|launchScanner)$/]',
          message: 'The camera is a mirror: no frame is captured or scanned.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'mobile/test/**', '**/*.benchmark.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['mobile/src/**', 'mobile/index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['mobile/src/**', 'mobile/index.js', 'mobile/modules/**/*.js'],
    ignores: ['mobile/src/services/api/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'sendBeacon', message: NETWORK_MESSAGE },
        ...['global', 'globalThis', 'window'].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
      ],
    },
  },
  {
    files: ['mobile/src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NETWORK_IMPORTS,
            { group: ['react*', 'expo*', '@react*'], message: 'Domain rules are pure functions.' },
          ],
        },
      ],
    },
  },
]);
