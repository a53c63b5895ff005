import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const SERVER = 'server/src';
const CLIENT = 'client/src';
const SQL = ['kysely', 'pg', '@electric-sql/*'];
const folders = (...names) => names.map((name) => `**/${name}/**`);

/** What each folder may not import. */
const FORBIDDEN_IMPORTS = {
  'domain/src': ['node:*', 'react*', ...folders('server', 'client')],
  [SERVER]: [...SQL, ...folders('client')],
  [`${SERVER}/routes`]: [...SQL, ...folders('client', 'commands', 'data')],
  [`${SERVER}/{catalogue,services,importer}`]: [
    ...SQL,
    'express',
    ...folders('client', 'commands', 'routes'),
  ],
  [`${SERVER}/data`]: [
    'express',
    ...folders('client', 'commands', 'routes', 'services', 'catalogue'),
  ],
  [CLIENT]: folders('server'),
  [`${CLIENT}/{screens,components}`]: [
    './*Screen',
    ...folders('server', 'navigation', 'screens', 'services'),
  ],
  [`${CLIENT}/hooks`]: folders('server', 'navigation', 'screens', 'components'),
  [`${CLIENT}/{stores,services}`]: folders('server', 'navigation', 'screens', 'hooks'),
};

export default [
  { ignores: ['client/dist/', 'client/.expo/', 'data/', 'coverage/'] },
  js.configs.recommended,
  ...expo
    .map((config) => ({ ...config, files: ['client/**/*.js'] }))
    .filter((config) => !config.plugins?.['@typescript-eslint']),
  { files: ['client/**/*.js'], rules: { 'react/prop-types': 'error', 'import/namespace': 'off' } },
  { ignores: ['domain/src/**', 'client/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.test.js', '**/__tests__/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
  },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([folder, patterns]) => ({
    files: [`${folder}/**/*.js`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  })),
];
