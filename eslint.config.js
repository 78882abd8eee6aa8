const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const { IMPORT_ZONES } = require('./eslint.boundaries');

const APP_TEST_FILES = ['src/**/*.test.{js,jsx}', 'test/**'];
const NODE_FILES = ['*.js', '**/*.mjs', 'server/**', 'domain/test/**', 'plugins/**'];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'src/api/schema.d.ts']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The plugin's resolver does not read a package's `exports` map.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: APP_TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['index.js', 'src/**', 'domain/src/**', 'server/src/**', 'server/bin/**'],
    ignores: APP_TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**/*.jsx'],
    ignores: APP_TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'subtitle', 'placeholder', 'hint', 'message', 'aria-label'],
          },
          words: {
            exclude: ['[^\\p{L}]*', '[A-Z_]+'].map(pattern => new RegExp(`^${pattern}$`, 'u')),
          },
        },
      ],
    },
  },
  {
    files: ['domain/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'domain/ imports no package.' }] },
      ],
    },
  },
  {
    files: ['src/{api,store,sync}/**'],
    ignores: APP_TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: ['react', 'react-native', 'react-redux'] }],
    },
  },
]);
