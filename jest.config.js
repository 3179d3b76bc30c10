const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'react-freeze',
  'mobx',
  '@shopify/flash-list',
  '@native-html',
  '@jsamr',
  'stringify-entities',
  'character-entities',
  'mdast-util',
  'micromark-util',
  'unist-util',
  'decode-named-character-reference',
  'devlop',
  'longest-streak',
  'zwitch',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 20000,
  // mobx-state-tree settles a flow through setImmediate, a microtask on the phone.
  fakeTimers: {doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask']},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
