const nodeProject = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  // uuid is published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      testMatch: ['<rootDir>/test/native/**/*.test.ts'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/native/support/installNativeModules.ts',
        '<rootDir>/test/native/support/removeNodeBuiltins.ts',
      ],
      transformIgnorePatterns: [
        '/node_modules/(?!.*(react-native|@react-navigation|@bacons|@gorhom|@shopify|uuid))',
      ],
      // Metro loads this entry. In the CommonJS one, worklets capture whole modules.
      moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
      clearMocks: true,
    },
    {
      ...nodeProject,
      displayName: 'peers',
      testMatch: ['<rootDir>/test/peers/**/*.test.ts'],
    },
  ],
};
