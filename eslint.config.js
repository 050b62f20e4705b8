const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories under `src/` that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  ui: [],
  platform: ['domain'],
  i18n: ['domain'],
  catalog: ['domain', 'platform'],
  storage: ['domain', 'platform'],
  services: ['storage', 'catalog', 'domain', 'platform'],
  providers: ['services', 'storage', 'catalog', 'domain', 'platform', 'i18n', 'ui'],
};

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  ...featureNames.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`],
  })),
  { target: './src/features', from: './src/app' },
  { target: './src', from: ['./dev', './test', './scripts', './content/literature/generated'] },
  {
    target: ['./src/!(platform)/**', './src/*.tsx', './src/platform/*.ts', './dev/**'],
    from: './src/platform/native',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'toRelative' },
      { property: 'toRelativeCalendar' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'RegExp', property: 'escape' },
      { object: 'Iterator' },
      { object: 'crypto' },
      ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Locale'].map(
        (property) => ({ object: 'Intl', property }),
      ),
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
      `CallExpression[callee.property.name=/^(${ITERATOR_HELPERS})$/]` +
        '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        '[callee.object.callee.object.name!="Object"]',
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
  'no-restricted-globals': [
    'error',
    { name: '__DEV__', message: 'The dev entry point passes stand-ins in.' },
  ],
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.cache',
    'android',
    'ios',
    'content/literature/generated',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // These rules parse every imported package; tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['src/**', 'index.tsx'], ignores: TEST_FILES, rules: hermesRules },
]);
