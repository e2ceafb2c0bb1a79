import js from '@eslint/js';
import globals from 'globals';

const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

// The app has its own configuration in mobile/.
export default [
  { ignores: ['mobile/', 'web/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['domain/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(['node:*', '**/server/**', '**/mobile/**'], 'domain/ runs on the phone too, and does no I/O.'),
  },
  {
    files: ['server/routes/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(['kysely', '**/data/**', '**/gateways/**'], 'A route calls a service.'),
  },
  {
    files: ['server/services/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(['kysely', '**/routes/**'], 'SQL belongs in server/data, and HTTP in server/routes.'),
  },
];
