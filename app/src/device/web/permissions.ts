import type { Permission } from '../ports';

export function permissionOf(state: PermissionState | NotificationPermission): Permission {
  return state === 'granted' || state === 'denied' ? state : 'unasked';
}

export async function queryPermission(name: PermissionName): Promise<Permission> {
  return permissionOf((await navigator.permissions.query({ name })).state);
}
