import type { Task } from '@overto/domain/tasks/task';
import { idSchema } from '@overto/domain/text/schemas';
import { useQuery } from '@tanstack/react-query';
import { useSession } from './useSession';
import { useIsOnline } from './useSurroundings';
import { useTask } from './useView';

/** A task by its address: from the device, or else from the server. */
export function useTaskLookup(taskId: string): Task | 'loading' | 'missing' | 'unreachable' {
  const { account, sync } = useSession();
  const task = useTask(taskId);
  const { isPending, isError } = useQuery({
    queryKey: [account.id, 'lookup', taskId, useIsOnline()],
    queryFn: () => (idSchema.safeParse(taskId).success ? sync.loadTask(taskId) : null),
    enabled: !task,
    gcTime: 0,
  });
  if (task || isPending) return task ?? 'loading';
  return isError ? 'unreachable' : 'missing';
}
