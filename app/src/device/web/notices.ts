import type { Notices } from '../ports';
import { isPhoneBrowser } from './isPhoneBrowser';
import { permissionOf } from './permissions';

// A phone's browser refuses a page's notices, and stops the page once it is out of sight.
const canNotify = 'Notification' in window && !isPhoneBrowser;

const openListeners = new Set<(path: string) => void>();

export const notices: Notices = {
  permission: async () => (canNotify ? permissionOf(Notification.permission) : 'unavailable'),

  requestPermission: async () =>
    canNotify ? permissionOf(await Notification.requestPermission()) : 'unavailable',

  async show({ id, title, body, path }) {
    if (!canNotify || Notification.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      openListeners.forEach(listener => listener(path));
    };
  },

  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
