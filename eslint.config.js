const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** Each layer, and the layers that it may import. */
const LAYERS = {
  features: ['shared', 'state', 'locale', 'domain', 'lib'],
  shared: ['locale', 'domain', 'lib'],
  state: ['sources', 'storage', 'locale', 'domain', 'lib'],
  sources: ['storage', 'domain', 'lib'],
  storage: ['domain', 'lib'],
  locale: ['domain', 'lib'],
  domain: ['lib'],
  lib: [],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
    message: 'Imports run downward only: see docs/architecture.md.',
  })),
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'No feature imports another feature.',
  })),
];

const TESTS = ['**/*.test.{js,jsx}', 'test/**'];
const REACT = ['react', 'react-*', '@react-*'];
/** Jest catches all that Hermes lacks as it runs. These are the likeliest, for lines that no test reaches. */
const NOT_ON_HERMES = {
  properties: ['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
    property,
    message: 'Hermes lacks it.',
  })),
  imports: [
    {
      name: 'd3-array',
      importNames: ['median', 'quantile'],
      message: 'It fills a typed array from a generator, which Hermes leaves empty.',
    },
  ],
};
const WORDED_PROPS = [
  '.*[lL]abel',
  'accessibilityHint',
  'aria-valuetext',
  'title',
  'body',
  'placeholder',
  'error',
  'text',
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results', '**/.build'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { paths: NOT_ON_HERMES.imports }],
      'no-restricted-properties': ['error', ...NOT_ON_HERMES.properties],
    },
  },
  {
    files: ['src/locale/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: NOT_ON_HERMES.imports, patterns: REACT }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: NOT_ON_HERMES.imports, patterns: [...REACT, 'expo', 'expo-*', 'node:*'] },
      ],
      'no-restricted-properties': ['error', ...NOT_ON_HERMES.properties, { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['src/{features,shared,shell}/**'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: WORDED_PROPS },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(toLocale.*String|NumberFormat|DateTimeFormat)$/]',
          message: 'Only src/locale formats numbers and dates.',
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'waitForTimeout',
          message: 'Wait for a condition (e2e/support/waits.js), or use page.clock.',
        },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.js', 'scripts/**', 'e2e/**', 'plugins/**', 'targets/**'],
    languageOptions: { globals: globals.node },
  },
]);
