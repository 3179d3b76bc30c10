// A layer imports only the layers listed after it.
const LAYERS = [
  'screens',
  'components',
  'stores',
  'export',
  'backup',
  'database',
  'editor',
  'theme',
  'utils',
];

// These have no JavaScript implementation, so only src/native/ may import them.
const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-menu/menu',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-share',
  'react-native-webview',
  'react-native-zip-archive',
];

const UI_LAYERS = ['screens', 'components', 'theme'];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', 'react-native-web'],
  message: 'src/ must not depend on the preview or on tests.',
};

function restrictImports(patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

function createLayerOverride(layer, layerIndex) {
  const forbiddenDirectories = ['native', ...LAYERS.slice(0, layerIndex)];
  const patterns = [
    DEVELOPMENT_CODE,
    {
      group: forbiddenDirectories.map(directory => `../**/${directory}/**`),
      message: `${layer}/ imports only the layers below it.`,
    },
    {group: NATIVE_LIBRARIES, message: 'Use the injected service.'},
  ];
  if (!UI_LAYERS.includes(layer)) {
    patterns.push({
      group: ['react-native', '@react-navigation/*'],
      message: `${layer}/ makes no UI calls.`,
    });
  }
  return {files: [`src/${layer}/**`], rules: restrictImports(patterns)};
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['build/', 'dev/dist/', '*.generated.js'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'no-empty': 'error',
    'no-undef': 'error',
  },
  overrides: [
    ...LAYERS.map(createLayerOverride),
    {
      files: ['src/native/**'],
      rules: restrictImports([
        DEVELOPMENT_CODE,
        {
          group: ['../*', '!../utils'],
          message: 'An adapter holds no product logic.',
        },
      ]),
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['src/editor/**', 'dev/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'localStorage',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
          'URL',
          'structuredClone',
          'crypto',
          'TextDecoder',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'src/ targets iOS and Android only.',
          },
        ],
      },
    },
    {
      files: [
        'src/editor/**',
        'dev/**',
        'test/e2e/**',
        'test/states/**',
        'benchmarks/**',
      ],
      env: {browser: true},
    },
    {
      files: [
        '*.config.js',
        'scripts/**',
        'dev/server/**',
        'test/**',
        'benchmarks/**',
      ],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
