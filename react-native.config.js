module.exports = {
  dependencies: {
    // Only its web build is used, inside the editor page.
    '@10play/tentap-editor': {platforms: {ios: null, android: null}},
  },
};
