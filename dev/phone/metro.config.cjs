const { mergeConfig } = require('@react-native/metro-config');

// A debug build asks Metro for `index`, which from this root is the dev entry point.
module.exports = mergeConfig(require('../../app/metro.config'), { projectRoot: __dirname });
