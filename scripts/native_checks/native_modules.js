const {runReactNativeCommand} = require('./react_native_cli');

function readAutolinkingConfig() {
  return JSON.parse(runReactNativeCommand('config'));
}

/** Every adapter runs on both platforms, so every native library must link on both. */
function findAutolinkingErrors({project, dependencies}) {
  return ['ios', 'android'].flatMap(platform => {
    if (!project[platform]) {
      return [`react-native config found no ${platform} project`];
    }
    return Object.values(dependencies)
      .filter(({platforms}) => !platforms[platform])
      .map(({name}) => `${name} is not linked on ${platform}`);
  });
}

function runCodegen(platform, outputDirectory) {
  runReactNativeCommand('codegen', {platform, outputPath: outputDirectory});
}

module.exports = {findAutolinkingErrors, readAutolinkingConfig, runCodegen};
