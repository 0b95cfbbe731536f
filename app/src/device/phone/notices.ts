import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { Notice, Notices } from '../ports';
import { pathRelay } from './pathRelay';
import { permittedBy } from './permissions';

async function show({ id, title, body, path }: Notice): Promise<void> {
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    data: { path },
    // MainApplication.kt makes the channel, so that its name follows the phone's language.
    android: { channelId: 'tasks', smallIcon: 'ic_notice', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
}

/** On Android, notifee reads a title and a body as HTML. */
function asText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Call it as the app loads: notifee wants its background handler before any event. */
export function startNotices(): Notices {
  const relay = pathRelay();

  function open(notification?: Notification): void {
    const path = notification?.data?.path;
    if (typeof path === 'string') relay.send(path);
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) open(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS sends the tap that started the app as an event.
  if (Platform.OS === 'android')
    notifee.getInitialNotification().then(initial => open(initial?.notification));

  return {
    ...permittedBy(
      async () => (await checkNotifications()).status,
      async () => (await requestNotifications(['alert', 'sound'])).status,
    ),
    show,
    onOpen: relay.listen,
  };
}
