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

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/domain/src'],
    testMatch: ['**/*.test.{js,jsx}'],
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
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // The default is one worker on two cores, and a worker's heap grows with each app test file.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1200MB',
};
