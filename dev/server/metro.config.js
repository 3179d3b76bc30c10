const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

/** The only mapping in the preview selects the renderer. Stand-ins come from dev/index.js. */
function resolveRequest(context, moduleName, platform) {
  const request =
    moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    request,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  // Metro adds projectRoot only in loadConfig, which the preview does not call.
  watchFolders: [phoneConfig.projectRoot],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {port: Number(process.env.PORT ?? 8080)},
});
