const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

// The file that react-native-config builds into the app.
const envFile = path.resolve(__dirname, process.env.ENVFILE ?? '.env');
const settings = fs.existsSync(envFile) ? parseEnv(fs.readFileSync(envFile, 'utf8')) : {};

module.exports = {
  project: { ios: { automaticPodsInstallation: true } },
  // Mapbox's SDK reports its use to Mapbox, so it is built in only for an operator with a token.
  dependencies: settings.OVERTO_MAPBOX_TOKEN
    ? {}
    : { '@rnmapbox/maps': { platforms: { android: null, ios: null } } },
};
