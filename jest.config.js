// The stored fixture's days were counted in this zone.
process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // These run under Node's own runner and Playwright.
  testPathIgnorePatterns: [
    '/src/components/typeset/page/',
    '/test/(browser|built|native)/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|immer|react-redux|uuid))',
  ],
  testTimeout: 120000,
};
