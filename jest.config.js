// Fixtures build dates in the local time zone. Workers inherit the variable.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/domain/src'],
    testMatch,
    testEnvironment: '<rootDir>/test/AppEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      // Its CommonJS build uses the old JSX transform. Metro bundles the source too.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{js,jsx}']),
    // The other `.test.js` files render nothing and call no native module, so one preset runs them.
    createProject('android', ['**/*.test.jsx', '**/src/platform/**/*.test.js']),
  ],
  testTimeout: 120_000,
  // The default is one worker on two cores, and a worker's heap grows with each app test file.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '800MB',
};
