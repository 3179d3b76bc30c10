const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/** Prefers a package's `react-native` entry as Metro does, so tests load the same files as the phone. */
function preferReactNativeEntry(packageJson) {
  const entry = packageJson['react-native'];
  return typeof entry === 'string'
    ? {...packageJson, main: entry}
    : packageJson;
}

module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
