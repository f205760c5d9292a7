const onNode = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  setupFiles: ['<rootDir>/test/support/seedPeople.ts'],
  transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: ['node_modules/(?!kdbush)'],
});

const onReactNative = name => ({
  displayName: name,
  preset: '@react-native/jest-preset',
  testMatch: [`<rootDir>/test/${name}/**/*.test.{ts,tsx}`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/seedPeople.ts',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@bam.tech|react-redux|react-error-boundary|@reduxjs|immer)',
  ],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    ...['rules', 'server', 'contract'].map(onNode),
    ...['screens', 'adapters'].map(onReactNative),
  ],
};
