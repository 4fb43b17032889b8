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
      ...nodeProject,
      displayName: 'peers',
      testMatch: ['<rootDir>/test/peers/**/*.test.ts'],
    },
  ],
};
