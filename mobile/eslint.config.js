import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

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
          patterns: [{ group: ['axios', '**/database/**', '**/context/store/**'], message: 'Go through a hook.' }],
        },
      ],
    },
  },
];
