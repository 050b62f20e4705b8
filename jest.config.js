const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [allowlistPattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const babelTransform = transform['\\.[jt]sx?$'];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  // The first render of the route tree takes minutes on a slow machine with a cold transform cache.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/native/'],
      transform: { '\\.[jt]sx?$': babelTransform },
      transformIgnorePatterns: ['/node_modules/(?!@formatjs)'],
      moduleNameMapper,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-jest.js'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': babelTransform },
      transformIgnorePatterns: [
        allowlistPattern.replace('(?!(', '(?!(lucide-react-native|@formatjs|'),
        ...otherIgnorePatterns,
      ],
      moduleNameMapper,
    },
  ],
};
