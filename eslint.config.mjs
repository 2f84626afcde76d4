import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const DEV_IMPORTS = {
  group: ['**/dev', '**/dev/**'],
  message: 'Production code must not import from dev/. Pass the stand-in from a dev entry point.',
};
const AXIOS_IMPORTS = {
  group: ['axios'],
  message: 'Only src/api/ uses axios.',
};
const API_IMPORTS = {
  group: ['**/api/*'],
  message: 'Screens and components reach the API through hooks.',
};
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i';

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default [
  { ignores: ['**/dist/', '**/generated/', '**/.expo/', 'e2e/output/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['backend/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { configFile: false, parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
  },
  { files: ['backend/src/**/*.js'], rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['mobile/**/*.web.js', 'e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/App.js', 'mobile/index.js', 'mobile/src/**/*.js'],
    rules: restrictImports(DEV_IMPORTS, AXIOS_IMPORTS),
  },
  { files: ['mobile/src/api/**/*.js'], rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['mobile/src/{screens,components}/**/*.js'],
    rules: restrictImports(DEV_IMPORTS, AXIOS_IMPORTS, API_IMPORTS),
  },
  {
    files: ['mobile/App.js', 'mobile/{src,dev}/**/*.js'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Use a color from src/theme/.' },
      ],
    },
  },
  {
    files: ['{backend,mobile}/test/**/*.js'],
    ...jest.configs['flat/recommended'],
    settings: { jest: { version: 29 } },
  },
  prettier,
];
