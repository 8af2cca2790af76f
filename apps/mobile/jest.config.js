const projectConfig = {
  preset: '@react-native/jest-preset',
  resolver: './test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build|vendor)/'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@sayem314|standard-navigation))',
  ],
};

module.exports = {
  projects: [
    {
      ...projectConfig,
      displayName: 'ios',
      testMatch: ['**/*.test.{ts,tsx}', '!**/*.android.test.tsx'],
    },
    // Runs the tests of phone behavior again, with React Native's Android modules.
    {
      ...projectConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/test/phone/*.test.tsx'],
    },
  ],
  testTimeout: 120_000,
  // Each worker also runs a server process.
  maxWorkers: 2,
  // A worker's heap grows with each file, and a large one takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '400MB',
};
