// Packages that publish untranspiled source or ES modules.
const transpiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  '@openspacelabs',
  '@reduxjs',
  '@rnmapbox',
  '@shopify',
  'd3-.*',
  'immer',
  'internmap',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory.*',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.js'],
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: { '^zod$': require.resolve('zod') },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${transpiled.map((name) => name.replace('.*', '[^/]*')).join('|')})/)`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
