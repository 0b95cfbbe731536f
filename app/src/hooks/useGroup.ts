import { boardOf, type Board } from '@overto/domain/groups/board';
import type { Group } from '@overto/domain/groups/group';
import { useMemo } from 'react';
import { useView } from './useView';

export function useGroup(groupId: string | null | undefined): Group | null {
  return useView(view => view.groups.find(({ id }) => id === groupId) ?? null);
}

export function useBoard(groupId: string): Board {
  const tasks = useView(view => view.tasks);
  return useMemo(() => boardOf(tasks.values(), groupId), [tasks, groupId]);
}
