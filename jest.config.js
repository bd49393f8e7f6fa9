/** Packages that ship only untranspiled or ES module code. */
const transformOnly = packages => [`node_modules/(?!(${packages.join('|')}))`];
const esModules = [
  '@noble',
  '@scure',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatqueue',
];

const onNode = {
  testEnvironment: 'node',
  transform: {'\\.[cm]?[jt]sx?$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: transformOnly(esModules),
};
const onDatabase = {
  ...onNode,
  globalSetup: '<rootDir>/test/support/requireDatabase.ts',
};

module.exports = {
  testTimeout: 60_000,
  // The browser and server tests mostly wait, so this pays on two cores too.
  maxWorkers: 3,
  projects: [
    {
      ...onNode,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/{protocol,unit,src,dev,scripts}/**/*.test.ts',
        '<rootDir>/test/{key,app}/**/*.test.ts',
      ],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      transformIgnorePatterns: transformOnly([
        ...esModules,
        '@?react-native',
        '@react-navigation',
        '@gorhom',
        '@shopify',
        '@sentry',
        '@reduxjs',
        'immer',
        'react-redux',
        'standard-navigation',
      ]),
      testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/platform/native/**/*.test.{ts,tsx}',
      ],
    },
    {
      ...onDatabase,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{server,platform/cloud}/**/*.test.ts',
        '<rootDir>/test/{contract,server}/**/*.test.ts',
      ],
    },
    {
      ...onNode,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
