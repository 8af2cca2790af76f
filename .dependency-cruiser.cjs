const TEST_FILE = '\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    { name: 'no-import-cycle', from: {}, to: { circular: true } },
    { name: 'core-imports-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'core-does-no-io',
      from: { path: '^packages/core/src/', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'app-imports-no-other-app',
      from: { path: '^apps/([^/]+)/src/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'source-imports-no-dev-or-test-code',
      from: { path: '^apps/[^/]+/(src/|index\\.js)', pathNot: TEST_FILE },
      to: { path: '^apps/[^/]+/(dev|test)/' },
    },
    {
      name: 'screens-import-no-other-feature',
      from: { path: '^apps/mobile/src/screens/([^/]+)/' },
      to: { path: '^apps/mobile/src/screens/', pathNot: '^apps/mobile/src/screens/$1/' },
    },
    {
      name: 'shared-code-imports-no-screen',
      from: { path: '^apps/mobile/src/(api|components|hooks|services|store)/' },
      to: { path: '^apps/mobile/src/screens/' },
    },
    {
      name: 'design-system-imports-no-app-code',
      from: { path: '^apps/mobile/src/design-system/', pathNot: TEST_FILE },
      to: { path: ['^apps/mobile/src/(?!design-system/)', '^packages/'] },
    },
    {
      name: 'native-libraries-stay-behind-services',
      from: { path: '^apps/mobile/src/(?!services/native/)' },
      to: {
        path: 'node_modules/(react-native-(config|keychain|maps|vision-camera)|@react-native-(async-storage|clipboard|community)/|@sayem314/)',
      },
    },
  ].map(rule => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|build|vendor|android|ios|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
