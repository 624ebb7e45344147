// Phone-only libraries. Screens reach them through the services that an entry point injects.
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera',
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import from dev/ or test/.',
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended'],
  env: { es2022: true, node: true },
  ignorePatterns: ['dist/', 'build/', 'coverage/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['*.ts', '*.tsx', '*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'react-native/no-color-literals': 'error',
        // A string outside <Text> is an error on phones, but not in the browser or in Jest.
        'react-native/no-raw-text': ['error', { skip: ['AppText', 'CardText'] }],
        'no-restricted-imports': [
          'error',
          { paths: DEVICE_LIBRARIES, patterns: [DEVELOPMENT_CODE] },
        ],
      },
    },
    {
      files: ['./index.js', 'src/services/phone/**', 'server/src/**'],
      excludedFiles: ['*.test.*'],
      rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }] },
    },
  ],
};
