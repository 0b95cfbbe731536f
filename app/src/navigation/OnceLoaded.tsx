import type { PropsWithChildren, ReactNode } from 'react';
import { useView } from '../hooks/useView';
import { FirstLoadScreen } from '../screens/FirstLoad/FirstLoadScreen';

/** Holds the screens back until the device has the account that they show. */
export function OnceLoaded({
  params,
  children,
}: PropsWithChildren<{ params?: { taskId?: string } }>): ReactNode {
  const isLoaded = useView(({ user, kid }) => (user ?? kid) !== null);
  return isLoaded ? children : <FirstLoadScreen taskId={params?.taskId} />;
}
