const projectConfig = require('../../react-native.config');
const {runReactNativeCommand} = require('./react_native_cli');

function readAutolinkingConfig() {
  return JSON.parse(runReactNativeCommand('config'));
}

function isLinkingDisabled(packageName, platform) {
  return projectConfig.dependencies[packageName]?.platforms[platform] === null;
}

/** A native library must link on each platform that react-native.config.js does not disable. */
function findAutolinkingErrors({project, dependencies}) {
  return ['ios', 'android'].flatMap(platform => {
    if (!project[platform]) {
      return [`react-native config found no ${platform} project`];
    }
    return Object.values(dependencies)
      .filter(
        ({name, platforms}) =>
          !platforms[platform] && !isLinkingDisabled(name, platform),
      )
      .map(({name}) => `${name} is not linked on ${platform}`);
  });
}

function runCodegen(platform, outputDirectory) {
  runReactNativeCommand('codegen', {platform, outputPath: outputDirectory});
}

module.exports = {findAutolinkingErrors, readAutolinkingConfig, runCodegen};
