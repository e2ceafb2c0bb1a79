import js from '@eslint/js';
import globals from 'globals';

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

/** The folders of `server/services`. Each may import only those before it, so no two import each other. */
const SERVICES = [
  ...['mail', 'series', 'conditions', 'feed', 'alerts', 'readings', 'weather', 'purge', 'photos', 'team', 'accounts'],
  ...['siteLog', 'sensors', 'sync', 'imports', 'export', 'backup', 'links'],
];

const NO_SQL_OR_HTTP = {
  group: ['kysely', '**/routes/**'],
  message: 'SQL belongs in server/data, and HTTP in server/routes.',
};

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
    rules: forbidImports({
      group: ['node:*', '**/server/**', '**/mobile/**'],
      message: 'domain/ runs on the phone too, and does no I/O.',
    }),
  },
  {
    files: ['server/routes/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports({ group: ['kysely', '**/data/**', '**/gateways/**'], message: 'A route calls a service.' }),
  },
  {
    files: ['server/services/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(NO_SQL_OR_HTTP),
  },
  ...SERVICES.map((folder, index) => ({
    files: [`server/services/${folder}/**`],
    ignores: ['**/*.test.js'],
    rules: forbidImports(NO_SQL_OR_HTTP, {
      regex: `^\\.\\./(${SERVICES.slice(index).join('|')})/`,
      message: 'Services import one way: see SERVICES in eslint.config.js.',
    }),
  })),
];
