const reactNative = require('@react-native/eslint-config/flat');

const tooling = ['dev', 'test', 'bench'];

const folders = names => ({
  regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`,
  message: 'Imports run one way: src → domain ← server.',
});

const phoneOnly = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-file-access',
    'react-native-image-picker',
    'react-native-loader-kit',
    'react-native-maps',
    'react-native-permissions',
    'react-native-webview',
    '**/phone/*',
  ],
  message: 'Reach the phone through useDevices().',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = [
  {ignores: ['android', 'ios', '**/dist', 'coverage', 'test-results']},
  ...reactNative,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['{src,domain,server}/**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-non-null-assertion': 'error'},
  },
  forbid(['src/**'], folders(['server', ...tooling]), phoneOnly),
  forbid(
    ['index.js', 'src/shared/services/phone/**'],
    folders(['server', ...tooling]),
  ),
  forbid(['server/**'], folders(['src', ...tooling])),
  forbid(['domain/**'], folders(['src', 'server', ...tooling])),
];
