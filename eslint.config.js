const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Production directories, from the outermost layer to the innermost. */
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['utils'],
];
const TOOLING_DIRECTORIES = ['dev', 'scripts', 'tests', 'e2e'];

const importZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
}));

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
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // `fast-check` and `i18next` document their default export's members.
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      // Playwright fixtures must destructure their first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['*.config.js', '{dev,scripts,tests,e2e}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
