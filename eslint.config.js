const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Production directories, from the outermost layer to the innermost. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['utils'],
];
const TOOLING_DIRECTORIES = ['dev', 'scripts', 'tests', 'e2e'];

const importZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
}));

const listProperties = (object, properties) =>
  properties.map(property => ({
    object,
    property,
    message: 'Node and the browser preview have it, but a phone does not.',
  }));

/** What Hermes and React Native's polyfills lack. */
const MISSING_PROPERTIES = [
  ...listProperties(undefined, [
    'formatRange',
    'formatToParts',
    'isSubsetOf',
    'symmetricDifference',
    'toSorted',
  ]),
  ...listProperties('Array', ['fromAsync']),
  ...listProperties('Intl', [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ]),
  ...listProperties('Map', ['groupBy']),
  ...listProperties('Object', ['groupBy']),
  ...listProperties('signal', ['reason', 'throwIfAborted']),
];
const MISSING_GLOBALS = [
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'location',
  'WebAssembly',
];
const MISSING_NUMBER_OPTION = {
  selector: 'Property[key.name=/^(compactDisplay|notation|signDisplay)$/]',
  message: 'Intl.NumberFormat lacks this option on iOS.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    'build/',
    'dev/browser/public/',
    'ios/',
    'server/',
    'test-results/',
    'types/',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // `fast-check` and `i18next` document their default export's members.
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'no-empty': 'error',
      // Playwright fixtures must destructure their first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: [...LAYERS.flat(), 'config', 'i18n'].map(name => `${name}/**`),
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', MISSING_NUMBER_OPTION],
    },
  },
  {
    files: ['*.config.js', '{dev,scripts,tests,e2e}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
