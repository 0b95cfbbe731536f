import { Linking } from 'react-native';
import type { Ports } from '../ports';
import { pathRelay } from './pathRelay';

/** Call it as the app loads: Siri's link can arrive before any screen exists. */
export function watchLinks(appUrl: string): Ports['onLink'] {
  const relay = pathRelay();

  function open(url: string | null): void {
    const prefix = ['overto://', `${appUrl}/`].find(ours => url?.startsWith(ours));
    if (url && prefix) relay.send(`/${url.slice(prefix.length)}`);
  }

  Linking.getInitialURL().then(open);
  Linking.addEventListener('url', ({ url }) => open(url));
  return relay.listen;
}
