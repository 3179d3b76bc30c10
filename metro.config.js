const {getDefaultConfig} = require('@react-native/metro-config');
const {buildEditor} = require('./scripts/build_editor');

// Every bundler run loads this file, including the ones that Xcode and Gradle
// start, so the editor page in a bundle is never stale.
buildEditor();

module.exports = getDefaultConfig(__dirname);
