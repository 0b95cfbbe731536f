const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The domain and the packages are beside the app, not inside it.
  watchFolders: [path.dirname(__dirname)],
  server: {
    // Metro can't serve a file from there on demand, so a debug build gets one whole bundle.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
