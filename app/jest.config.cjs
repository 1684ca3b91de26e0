const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  testTimeout: 60_000,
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
