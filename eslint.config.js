import { defineConfig, globalIgnores } from 'eslint/config';
import nativeConfig from 'eslint-config-universe/flat/native.js';
import globals from 'globals';

const DEV = '(^|/)dev/';
const INJECTED = '/(adapters|api)/';
const PLATFORM = '^(react|expo|@expo|@react-|firebase|axios|jotai$)';
const CORE_EXCLUSIONS = [DEV, PLATFORM, '^node:', '/(src|functions)/'];
/** A directory of core/ imports none of those before it. */
const CORE_LAYERS = [
  'formats',
  'backup',
  'timetable',
  'accounts',
  'input',
  'network',
  'editing',
  'sync',
  'recording',
  'route',
  'map',
  'track',
  'geo',
  'records',
  'text',
];

/** Returns a config block that forbids imports matching any of `patterns` in non-test `files`. */
const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: patterns.map((regex) => ({ regex, message: 'See docs/architecture.md.' })) },
    ],
  },
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/tmp', 'functions/lib', 'test-results']),
  nativeConfig,
  {
    languageOptions: { globals: { ...globals.node } },
    rules: {
      // `prettier --check` covers formatting, for every file type.
      'prettier/prettier': 'off',
      'react-hooks/exhaustive-deps': 'error',
      curly: ['error', 'multi-line'],
    },
  },
  { files: ['{dev,e2e,bench}/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.test.js', 'dev/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{src,core}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes does not implement groupBy.' },
      ],
    },
  },
  {
    files: ['src/components/**'],
    ignores: ['src/components/common/Touchable.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name="TouchableRipple"]',
          message: 'Use common/Touchable.js, which ignores the second tap of a double tap.',
        },
      ],
    },
  },
  restrictImports(['index.js'], [DEV]),
  restrictImports(['src/{adapters,api}/**'], [DEV, '/App\\.js$']),
  restrictImports(
    ['App.js', 'src/*.js', 'src/{components,styles}/**'],
    [DEV, INJECTED, '/storage/']
  ),
  restrictImports(['src/services/**'], [DEV, INJECTED, PLATFORM, '/components/']),
  restrictImports(['src/{state,storage}/**'], [DEV, INJECTED, PLATFORM, '/(components|services)/']),
  restrictImports(['core/**'], CORE_EXCLUSIONS),
  CORE_LAYERS.map((layer, index) =>
    restrictImports(
      [`core/${layer}/**`],
      [...CORE_EXCLUSIONS, ...CORE_LAYERS.slice(0, index).map((name) => `\\.\\./${name}/`)]
    )
  ),
  restrictImports(['functions/**'], [DEV, '\\.\\./\\.\\./src/']),
]);
