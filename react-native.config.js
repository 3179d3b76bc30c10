module.exports = {
  dependencies: {
    // Only its web build is used, inside the editor page.
    '@10play/tentap-editor': {platforms: {ios: null, android: null}},
    // Only Android's audio focus is used, to stop a recording for a call.
    'react-native-incall-manager': {platforms: {ios: null}},
  },
};
