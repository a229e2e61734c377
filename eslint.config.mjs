import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['App.js', 'index.js', 'src/**', 'web/main.js', '__tests__/**'];

/** Libraries with native code, which only src/device may import. */
const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-vision-camera',
];

/** Imports run one way: files in `room` may not import from `others`. */
const keepOut = (room, others, libraries = NATIVE_LIBRARIES) => ({
  files: [`${room}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${others.join('|')})(/|$)`,
            message: `${room} may not depend on this; see docs/architecture.md.`,
          },
          ...libraries.map(library => ({
            group: [library],
            message: 'This library does not belong here.',
          })),
        ],
      },
    ],
  },
});

const VIEWS = ['screens', 'navigation', 'components'];

export default [
  { ignores: ['android', 'ios', 'dist', 'vendor'] },
  js.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['src/**', 'rules/*.js', 'rules/!(test)/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: APP,
    ...react.configs.flat.recommended,
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'no-console': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.web.js', 'web/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in src/theme.',
        },
      ],
    },
  },
  keepOut('src', ['server']),
  keepOut('src/components', [
    'server',
    'screens',
    'navigation',
    'api',
    'store',
  ]),
  keepOut('src/api', ['server', ...VIEWS]),
  keepOut('src/store', ['server', ...VIEWS]),
  keepOut('src/device', ['server', ...VIEWS, 'api', 'store'], []),
  keepOut('rules', ['server', 'src'], ['react*', 'fastify', 'kysely']),
  keepOut('server', ['src'], ['react*']),
  { files: ['rules/test/**'], rules: { 'no-restricted-imports': 'off' } },
];
