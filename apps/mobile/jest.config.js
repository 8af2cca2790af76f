module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build|vendor)/'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@sayem314|standard-navigation))',
  ],
  testTimeout: 120_000,
  // Each worker also runs a server process.
  maxWorkers: 2,
};
