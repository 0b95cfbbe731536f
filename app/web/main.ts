import './firstVisit';
import './withoutEval';
import { readSettings } from '../src/device/settings';
import { webPorts } from '../src/device/web/webPorts';
import { mount } from './mount';
import { keepForOffline } from './serviceWorker';

// First, so that a version that can't start is still replaced by the next one.
keepForOffline().catch(error => console.warn('Overto was not saved for offline use.', error));
mount(() => webPorts(readSettings(import.meta.env)));
