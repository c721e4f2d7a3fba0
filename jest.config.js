// Worker processes inherit this locale, which the expected dates and times assume.
process.env.LC_ALL = 'en_US.UTF-8';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@gorhom',
  '@notifee',
  'victory-native',
  'd3-',
  'internmap',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-mocks.ts', '<rootDir>/test/setup/console.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves this entry too. The CommonJS build captures all of react-native in its worklets.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    modulePathIgnorePatterns: ['<rootDir>/build/'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A larger worker takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['<rootDir>/{src,test,dev,plugins,scripts}/**/*.test.{ts,tsx}']),
    // Android repeats the tests whose subject can differ by platform.
    createProject('android', [
      '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
      '<rootDir>/src/infrastructure/**/device-*.test.{ts,tsx}',
    ]),
  ],
};
