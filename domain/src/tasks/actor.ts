import type { User } from '../accounts/user';
import type { Kid } from '../kids/kid';
import type { Actor } from './decision';

export function userActor({ id, displayName, language, timeZone }: User): Actor {
  return { kind: 'user', id, name: displayName, language, timeZone };
}

export function kidActor({ id, name, language, timeZone }: Kid): Actor {
  return { kind: 'kid', id, name, language, timeZone };
}
