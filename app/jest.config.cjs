const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  // With a cold cache, the first test of each platform also transforms the whole app.
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native-modules.ts'],
    // canonicalize exports only an ES module, which Jest neither finds nor loads by itself.
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^canonicalize$': '<rootDir>/../node_modules/canonicalize/lib/canonicalize.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(canonicalize|'),
    ),
  })),
};
