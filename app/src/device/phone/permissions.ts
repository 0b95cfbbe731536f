import { Platform } from 'react-native';
import {
  check,
  request,
  type Permission as SystemPermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permission, Permitted } from '../ports';

type Ask = () => Promise<PermissionStatus>;

// The library's "denied" means that the system is still willing to ask.
const MEANINGS: Record<PermissionStatus, Permission> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'unasked',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export function permittedBy(checkStatus: Ask, requestStatus: Ask): Permitted {
  // Android reports a refusal only in answer to a request.
  let wasRefused = false;
  const meaningOf = (status: PermissionStatus): Permission =>
    status === 'denied' && wasRefused ? 'denied' : MEANINGS[status];
  return {
    permission: async () => meaningOf(await checkStatus()),
    async requestPermission() {
      const status = await requestStatus();
      wasRefused = status === 'denied' || status === 'blocked';
      return meaningOf(status);
    },
  };
}

/** A feature that needs all of these. It stops asking at the first that isn't granted. */
export function needing(needs: Record<'android' | 'ios', SystemPermission[]>): Permitted {
  const inTurn =
    (ask: typeof check): Ask =>
    async () => {
      for (const permission of Platform.OS === 'ios' ? needs.ios : needs.android) {
        const status = await ask(permission);
        if (status !== 'granted') return status;
      }
      return 'granted';
    };
  return permittedBy(inTurn(check), inTurn(request));
}
