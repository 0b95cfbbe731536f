import { readSettings } from '../../app/src/device/settings';
import { webPorts } from '../../app/src/device/web/webPorts';
import { mount } from '../../app/web/mount';
import { withStandIns } from '../withStandIns';

mount(() => withStandIns(webPorts(readSettings(import.meta.env))));
