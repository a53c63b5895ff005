import js from '@eslint/js';
import globals from 'globals';

export default [
  { ignores: ['client/dist/', 'client/.expo/', 'data/', 'coverage/'] },
  js.configs.recommended,
  { ignores: ['domain/src/**'], languageOptions: { globals: { ...globals.node } } },
  { files: ['**/*.test.js', '**/__tests__/**'], languageOptions: { globals: globals.jest } },
];
