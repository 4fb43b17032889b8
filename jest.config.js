module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
      // uuid is published as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
    },
    '<rootDir>/test/*/jest.config.js',
  ],
};
