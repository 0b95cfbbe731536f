import { groupByPerson, type PersonGroup } from '@overto/domain/tasks/lists';
import type { Needs } from '@overto/domain/tasks/needsYou';
import { counterpartOf } from '@overto/domain/tasks/task';
import { mapValues } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { LONG_LIST } from '../../components/TaskList/PeopleChips';
import { useNeeds } from '../../hooks/useNeeds';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';

interface NeedsByPerson {
  needs: Needs;
  /** Empty while the list is short enough to take in whole. */
  people: PersonGroup[];
  personId: string | null;
  toggle(personId: string): void;
}

/** Lets a long list be worked through one person at a time. It widens again once theirs are done. */
export function useNeedsByPerson(): NeedsByPerson {
  const all = useNeeds();
  const now = useNow();
  const { id: userId } = useSession().account;
  const [wanted, setWanted] = useState<string | null>(null);

  return useMemo(() => {
    const tasks = [...all.waiting, ...all.quiet].map(({ task }) => task);
    const people = groupByPerson(tasks, userId, now);
    const personId = people.some(({ id }) => id === wanted) ? wanted : null;
    return {
      needs: personId
        ? mapValues(all, needs =>
            needs.filter(({ task }) => counterpartOf(task, userId).id === personId),
          )
        : all,
      people: personId || (tasks.length > LONG_LIST && people.length > 1) ? people : [],
      personId,
      toggle: id => setWanted(id === personId ? null : id),
    };
  }, [all, now, userId, wanted]);
}
