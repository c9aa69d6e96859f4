const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'providers', 'hooks', 'ui', 'storage', 'services', 'models'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports follow this order: ${LAYERS.join(', ')}.`,
  })),
  {
    target: ['./src', './index.ts', './app.config.ts', './plugins', './server/src'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code must not import from dev/, test/ or bench/.',
  },
  {
    target: LAYERS.filter((layer) => layer !== 'services').map((layer) => `./src/${layer}`),
    from: './src/services/device',
    message: 'Only the entry point imports device services. Call useServices().',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it on both iOS and Android.';

const restrictedGlobals = [
  { name: '__DEV__', message: 'Put development behaviour in dev/.' },
  ...['Temporal', 'document', 'window', 'localStorage', 'crypto'].map((name) => ({
    name,
    message: HERMES_MESSAGE,
  })),
];

const restrictedProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'formatRange' },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const restrictedSyntax = [
  {
    selector: "BinaryExpression[left.property.name=/^(OS|EXPO_OS)$/][right.value='web']",
    message: 'Put browser behaviour in a stand-in under dev/browser/.',
  },
];

const restrictedImports = [
  { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
  { name: 'date-fns', message: 'Import one function, such as date-fns/addMonths.' },
  { name: 'date-fns/locale', message: 'Format dates with Intl.DateTimeFormat.' },
  { name: '@expo/vector-icons', message: 'Import one icon family.' },
  { name: '@expo-google-fonts/onest', message: 'Import one font weight.' },
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

const PURE_MODEL_MESSAGE = 'Models are pure: no React, I/O, clock or randomness.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // These rules parse every imported package, which is slow, and tsc covers them.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // The `use` callback of a Playwright fixture is not React's `use`.
    files: ['test/browser/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-imports': ['error', { paths: restrictedImports, patterns: ['node:*'] }],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['src/models/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...restrictedGlobals,
        ...['fetch', 'performance', 'setInterval', 'setTimeout'].map((name) => ({
          name,
          message: PURE_MODEL_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [
            {
              regex: '^(node:|@?react|@?expo|@tanstack/|@gorhom/|axios$)',
              message: PURE_MODEL_MESSAGE,
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...restrictedProperties,
        { object: 'Date', property: 'now', message: PURE_MODEL_MESSAGE },
        { object: 'Math', property: 'random', message: PURE_MODEL_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: PURE_MODEL_MESSAGE,
        },
      ],
    },
  },
]);
