import './src/device/phone/polyfills';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name } from './app.json';
import { App } from './src/App';
import { phonePorts } from './src/device/phone/phonePorts';
import { readSettings } from './src/device/settings';

// Android can start the app again in a living process, and each start has its own link.
AppRegistry.registerComponent(name, () => {
  const ports = phonePorts(readSettings(Config));
  return () => <App ports={ports} />;
});
