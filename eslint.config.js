import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import jsdoc from 'eslint-plugin-jsdoc';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { IMPORT_DIRECTION_CONFIGS } from './scripts/lint/importDirection.js';
import {
  COLOUR_LITERAL_SYNTAX,
  HERMES_MISSING_GLOBALS,
  HERMES_MISSING_PROPERTIES,
  HERMES_MISSING_SYNTAX,
  SYSTEM_CLOCK_SYNTAX,
} from './scripts/lint/restrictions.js';

const TEST_FILES = ['**/*.test.js', '**/testSupport/**', 'test/**'];
const CLIENT_FILES = ['apps/*/index.js', 'apps/*/src/**/*.js', 'packages/**/*.js'];
const excludeTests = (config) => ({ ...config, ignores: TEST_FILES });

export default [
  { ignores: ['dist/', '.cache/', '.data/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } }, globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { import: importPlugin, jsdoc },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      // Playwright requires a destructured first parameter, also in fixtures without dependencies.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    files: [
      '**/*.web.js',
      '**/*.web.test.js',
      'packages/ui/src/notes/page/*.js',
      '{dev,e2e,bench}/**/*.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['apps/**/*.js', 'packages/ui/**/*.js', 'dev/panel/**/*.js'],
    languageOptions: { globals: { requestAnimationFrame: true, cancelAnimationFrame: true } },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  excludeTests({
    files: [...CLIENT_FILES, 'functions/**/*.js'],
    rules: { 'no-console': 'error', 'import/no-extraneous-dependencies': 'error' },
  }),
  excludeTests({
    files: ['packages/**/*.js'],
    rules: {
      'jsdoc/require-jsdoc': [
        'error',
        { publicOnly: true, require: { ArrowFunctionExpression: true, ClassDeclaration: true } },
      ],
    },
  }),
  excludeTests({
    files: CLIENT_FILES,
    rules: {
      'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX, ...COLOUR_LITERAL_SYNTAX],
    },
  }),
  excludeTests({
    files: ['packages/{core,formats}/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX,
        ...COLOUR_LITERAL_SYNTAX,
        ...SYSTEM_CLOCK_SYNTAX,
      ],
    },
  }),
  {
    files: ['functions/src/**/*.js'],
    // Sign-in state has no uid, and a deletion writes after the marker exists.
    ignores: [...TEST_FILES, 'functions/src/{auth,database,user/deletion}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name='runTransaction']:matches([object.name='firestore'], [object.property.name='firestore'])",
          message: 'Use runUserTransaction, which refuses to write for a deleted account.',
        },
      ],
    },
  },
  {
    files: ['packages/config/src/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX] },
  },
  { files: ['**/*.web.js'], rules: { 'no-restricted-globals': 'off' } },
  ...IMPORT_DIRECTION_CONFIGS.map(excludeTests),
  {
    files: ['**/*.test.js', '**/testSupport/**/*.js', 'test/**/*.js'],
    languageOptions: { globals: globals.jest },
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
