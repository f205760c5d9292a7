const onNode = name => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {'\\.[jt]s$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: ['node_modules/(?!kdbush)'],
});

const onReactNative = name => ({
  displayName: name,
  preset: '@react-native/jest-preset',
  testMatch: [`<rootDir>/test/${name}/**/*.test.{ts,tsx}`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@bam.tech|react-redux|react-error-boundary|@reduxjs|immer)',
  ],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '75%',
  projects: [
    ...['rules', 'server', 'contract'].map(onNode),
    ...['screens', 'adapters'].map(onReactNative),
  ],
};
