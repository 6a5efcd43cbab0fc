const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/__tests__/**'],
  message: 'Release code must not import development or test code.',
};

const ADAPTER_IMPORTS = {
  group: ['**/device/**'],
  message: 'Only entry points import adapters. Use the `device` prop of App.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-clipboard/clipboard',
    '@react-native-community/blur',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-pdf',
    'react-native-vision-camera',
  ],
  message: 'This library has no browser build. Wrap it in src/device/.',
};

const AXIOS_IMPORTS = {
  group: ['axios'],
  message: 'Components dispatch actions. HTTP requests belong in src/api/.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-redux'],
  message: 'Services are plain modules without React.',
};

const APP_RESTRICTIONS = [
  DEVELOPMENT_IMPORTS,
  ADAPTER_IMPORTS,
  NATIVE_LIBRARY_IMPORTS,
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  globals: { performance: 'readonly' },
  ignorePatterns: [
    '/android/',
    '/coverage/',
    '/ios/',
    '/playwright-report/',
    '/server/',
    '/test-results/',
    '/vendor/',
    '/src/api/schema.d.ts',
  ],
  overrides: [
    restrictImports(['src/**'], APP_RESTRICTIONS),
    restrictImports(['./index.js', 'src/device/**'], [DEVELOPMENT_IMPORTS]),
    restrictImports(
      ['src/{components,hooks,navigation,screens}/**'],
      [...APP_RESTRICTIONS, AXIOS_IMPORTS],
    ),
    restrictImports(['src/services/**'], [...APP_RESTRICTIONS, REACT_IMPORTS]),
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': ['error', 'document', 'window'],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'src/ targets phones. Put browser code in dev/.',
          },
        ],
      },
    },
    {
      files: [
        'dev/device/**',
        'dev/preview/**',
        'dev/screenshots/**',
        'e2e/**',
      ],
      env: { browser: true },
    },
    {
      files: ['*.mjs', 'e2e/**', '__tests__/**'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      // A Playwright fixture's `use` callback is not React's `use` hook.
      files: ['e2e/support/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      files: ['__tests__/**', 'jest.setup.js'],
      env: { jest: true },
      rules: {
        'jest/no-conditional-in-test': 'error',
        'react-native/no-inline-styles': 'off',
      },
    },
  ],
};
