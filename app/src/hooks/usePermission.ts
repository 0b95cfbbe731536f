import { useEffect, useState } from 'react';
import type { Permission, Permitted } from '../device/ports';
import { usePorts } from './usePorts';

/** A permission, null until known, and a way to ask. It is read again after a trip to Settings. */
export function usePermission(
  subject: Permitted | null,
): [Permission | null, () => Promise<Permission>] {
  const { lifecycle } = usePorts();
  const [permission, setPermission] = useState<Permission | null>(null);
  useEffect(() => {
    const read = (): void => void subject?.permission().then(setPermission);
    read();
    return lifecycle.onForeground(read);
  }, [subject, lifecycle]);

  async function request(): Promise<Permission> {
    const answer = (await subject?.requestPermission()) ?? 'unavailable';
    setPermission(answer);
    return answer;
  }
  return [permission, request];
}
