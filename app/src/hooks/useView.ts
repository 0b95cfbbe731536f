import { hasPro, type User } from '@overto/domain/accounts/user';
import type { Mark } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import { skipToken, useQuery } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { use } from 'react';
import { replicaKey, type ReplicaState } from '../services/sync/replica';
import type { View } from '../services/sync/view';
import { viewOf } from '../services/sync/viewOf';
import { InSight } from './inSight';
import { useSession } from './useSession';
import { useNow } from './useSurroundings';

/** Reads the account's data. It renders again when `select` gives a different value or object. */
export function useView<T>(select: (view: View) => T): T {
  const { account, sync } = useSession();
  const { data = select(sync.view) } = useQuery({
    queryKey: replicaKey(account.id),
    queryFn: skipToken,
    select: (state: ReplicaState) => select(viewOf(state)),
    subscribed: use(InSight),
  });
  return data;
}

export function useMe(): User {
  const user = useView(view => view.user);
  invariant(user, 'Screens wait for the first load of the account');
  return user;
}

export function useHasPro(): boolean {
  return hasPro(useMe(), useNow());
}

export function useTask(taskId: string): Task | null {
  return useView(view => view.tasks.get(taskId) ?? null);
}

export function useMark(taskId: string): Mark | undefined {
  return useView(view => view.marks.get(taskId));
}
