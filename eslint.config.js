import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const UI_DIRECTORIES = ['app', 'screens', 'components', 'hooks', 'contexts'];
const APP_DIRECTORIES = [...UI_DIRECTORIES, 'config', 'constants', 'locales', 'services', 'store', 'utils'];
const RELEASE_PATHS = [...APP_DIRECTORIES, 'domain', 'server', 'index.js', 'startApp.js'];

// Node and Chromium have these, so no test would fail.
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

export default defineConfig([
  { ignores: ['dist/', 'data/', 'dev/data/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
          distinctGroup: false,
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: RELEASE_PATHS, from: ['dev', 'test', 'bench'] },
            { target: 'dev', from: ['test', 'bench'] },
            { target: [...APP_DIRECTORIES, 'domain'], from: 'server' },
            { target: ['server', 'domain'], from: APP_DIRECTORIES },
            { target: ['store', 'utils', 'services'], from: UI_DIRECTORIES },
            { target: ['components', 'hooks'], from: ['app', 'screens'] },
          ],
        },
      ],
    },
  },
  {
    files: [...APP_DIRECTORIES, 'domain'].map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({
          ...entry,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native rejects a string outside a Text element.',
        },
      ],
    },
  },
  {
    files: ['{server,dev,test,bench,scripts,plugins}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off', 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['{test,bench}/**'], languageOptions: { globals: globals.jest } },
]);
