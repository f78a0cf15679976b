// West of UTC, so that code which reads the phone's time zone instead of India's fails its test.
process.env.TZ = 'America/Los_Angeles';

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/(build|server)/'],
    setupFiles: ['<rootDir>/jest/mockLibraries.js'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
    clearMocks: true,
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  };
}

module.exports = {
  projects: [
    createProject('android', ['<rootDir>/*.test.js', '<rootDir>/src/**/*.test.js']),
    createProject('ios', ['<rootDir>/src/adapters/*.test.js']),
  ],
  maxWorkers: 2,
  // With an empty cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
