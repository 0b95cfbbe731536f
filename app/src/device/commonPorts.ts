import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { operatorEntitlements } from './entitlements';
import type { Ports } from './ports';
import type { Settings } from './settings';

type CommonPorts = Pick<Ports, 'now' | 'appUrl' | 'connect' | 'storage' | 'entitlements' | 'push'>;

/** The adapters that are the same on a phone and in a browser. */
export function commonPorts(settings: Settings, connect: Ports['connect']): CommonPorts {
  return {
    now: () => Date.now(),
    appUrl: settings.OVERTO_APP_URL,
    connect,
    // A named store is IndexedDB or SQLite. The default one is full at about 5 MB.
    storage: createAsyncStorage('overto'),
    entitlements: operatorEntitlements(connect, settings.OVERTO_UPGRADE_URL),
    push: null,
  };
}
