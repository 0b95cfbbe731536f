import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import type { Lifecycle } from '../ports';

// NetInfo would probe a Google address. The app's own calls show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const lifecycle: Lifecycle = {
  onConnection(listener) {
    let wasOnline: boolean | undefined;
    // NetInfo also reports each change of signal strength, and null while it doesn't know.
    return NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) listener(isOnline);
      wasOnline = isOnline;
    });
  },

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  onLeave: () => noop,
};
