import { needsOf, type Needs } from '@overto/domain/tasks/needsYou';
import { lruMemoize } from '@reduxjs/toolkit';
import { useSession } from './useSession';
import { useNow } from './useSurroundings';
import { useView } from './useView';

const sharedNeedsOf = lruMemoize(needsOf);

export function useNeeds(): Needs {
  const { account } = useSession();
  const now = useNow();
  return useView(({ tasks, marks }) => sharedNeedsOf(tasks, marks, account.id, now));
}
