import { acquaintancesOf, type Acquaintance } from '@overto/domain/people/acquaintances';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { View } from '../services/sync/view';
import { useMe, useView } from './useView';

const selectAcquaintances = createSelector(
  [
    (view: View) => view.tasks,
    (view: View) => view.persons,
    (view: View) => view.groups,
    (view: View) => view.kids,
    (view: View) => view.user?.id ?? '',
  ],
  (tasks, persons, groups, kids, userId) =>
    acquaintancesOf(userId, { persons: persons.values(), tasks: tasks.values(), groups, kids }),
);

/** Everyone the user can hand a task to, the most recent first. */
export function useAcquaintances(): Acquaintance[] {
  return useView(selectAcquaintances);
}

/** The user, as someone to hand a task to. */
export function useMyself(): AssigneeRef {
  const { id, displayName } = useMe();
  return useMemo(() => ({ kind: 'account', id, name: displayName }), [id, displayName]);
}
