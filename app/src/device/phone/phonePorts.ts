import { noop } from 'es-toolkit';
import { Linking } from 'react-native';
import { commonPorts } from '../commonPorts';
import type { Ports } from '../ports';
import type { Settings } from '../settings';
import { contacts } from './contacts';
import { instances } from './instances';
import { lazyPlaceMap } from './lazyPlaceMap';
import { lifecycle } from './lifecycle';
import { watchLinks } from './links';
import { listener } from './listener';
import { locale } from './locale';
import { locator } from './locator';
import { startNotices } from './notices';
import { DayPicker, TimePicker } from './Pickers';
import { posture } from './posture';
import { discardSharedFiles, sharing } from './sharing';
import { speaker } from './speaker';
import { withAnyNumberOfKeys } from './storage';

export function phonePorts(settings: Settings): Ports {
  discardSharedFiles().catch(noop);
  const common = commonPorts(settings, async () =>
    (await import('./backend')).phoneBackend(settings),
  );
  return {
    ...common,
    storage: withAnyNumberOfKeys(common.storage),
    instances,
    lifecycle,
    locale,
    posture,
    onLink: watchLinks(settings.OVERTO_APP_URL),
    openSettings: () => Linking.openSettings(),
    contacts,
    listener,
    speaker,
    notices: startNotices(),
    sharing,
    locator,
    DayPicker,
    TimePicker,
    PlaceMap: lazyPlaceMap(settings.OVERTO_MAPBOX_TOKEN),
  };
}
