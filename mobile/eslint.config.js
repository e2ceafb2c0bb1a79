import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const VIEWS = 'screens|components|navigation';

/** For each folder, those that it may not import. */
const ABOVE = {
  hooks: VIEWS,
  context: `${VIEWS}|hooks`,
  engine: `${VIEWS}|hooks`,
  database: `${VIEWS}|hooks|context|engine`,
  api: `${VIEWS}|hooks|context|engine|database`,
  utils: `${VIEWS}|hooks|context|engine|database|api`,
};

export default [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['*.cjs', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'testing/**'], languageOptions: { globals: globals.jest } },
  ...Object.entries(ABOVE).map(([folder, layers]) => ({
    files: [`${folder}/**`],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^(\\.\\./)+(${layers})/`, message: 'Imports run one way.' }] },
      ],
    },
  })),
  {
    files: ['screens/**', 'components/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'It does nothing in a browser: use useDialog.' },
          ],
          patterns: [
            {
              group: ['axios', '**/database/**', '**/engine/**', '**/context/store/**'],
              message: 'Go through a hook.',
            },
          ],
        },
      ],
    },
  },
];
