import { noop } from 'es-toolkit';
import { commonPorts } from '../commonPorts';
import type { Backend, Ports } from '../ports';
import type { Settings } from '../settings';
import { contactPicker } from './contacts';
import { instances } from './instances';
import { lifecycle } from './lifecycle';
import { listener } from './listener';
import { locale } from './locale';
import { locator } from './locator';
import { notices } from './notices';
import { DayPicker, TimePicker } from './Pickers';
import { sharing } from './sharing';
import { speaker } from './speaker';

async function connect(settings: Settings): Promise<Backend> {
  // Auth checks its sign-in with the server while the larger part of the SDK is still downloading.
  (await import('./auth')).webAuth(settings);
  return (await import('./backend')).webBackend(settings);
}

export function webPorts(settings: Settings): Ports {
  return {
    ...commonPorts(settings, () => connect(settings)),
    instances,
    lifecycle,
    locale,
    posture: async () => 'browser',
    onLink: () => noop,
    openSettings: null,
    contacts: contactPicker(),
    listener,
    speaker,
    notices,
    sharing,
    locator,
    DayPicker,
    TimePicker,
    PlaceMap: null,
  };
}
