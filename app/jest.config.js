const path = require('node:path');

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/support/native_modules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': path.join(__dirname, 'assets/$1') },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify|@gorhom|'),
    ),
  };
}

// With a cold cache, a test that opens a lazy screen also compiles it.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
