import '../../app/src/device/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name } from '../../app/app.json';
import { App } from '../../app/src/App';
import { phonePorts } from '../../app/src/device/phone/phonePorts';
import { readSettings } from '../../app/src/device/settings';
import { appSettingsFor, DEV_PORTS } from '../addresses';
import { withStandIns } from '../withStandIns';

AppRegistry.registerComponent(name, () => {
  const ports = withStandIns(phonePorts(readSettings(appSettingsFor(DEV_PORTS))));
  return () => <App ports={ports} />;
});
