import type { StatusFilter } from '@overto/domain/tasks/lists';
import { useState } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { useView } from '../../hooks/useView';
import type { View } from '../../services/sync/view';

interface Choices {
  filter: StatusFilter;
  /** Null while search is closed. */
  typed: string | null;
  grouping: 'due' | 'person';
}

interface Arrangement extends Choices {
  /** Changes when the list should start afresh. */
  key: string;
  /** The task that was just made, until the user rearranges the list. */
  startAt: string | null;
  arrange(change: Partial<Choices>): void;
}

function queuedTaskId({ outbox }: View): string | null {
  const change = outbox.findLast(entry => entry.change.type === 'create' && !entry.refusal)?.change;
  return change?.type === 'create' ? change.taskId : null;
}

/** A list's search, filter and grouping. Making a task clears whatever could hide it. */
export function useArrangement(): Arrangement {
  const [grouping, setGrouping] = usePreference('grouping');
  const [chosen, setChosen] = useState<Partial<Choices> | null>(null);
  const queuedId = useView(queuedTaskId);
  const [newestId, setNewestId] = useState(queuedId);
  if (queuedId && queuedId !== newestId) {
    setNewestId(queuedId);
    setChosen(null);
  }

  const { filter = 'Active', typed = null } = chosen ?? {};
  return {
    filter,
    typed,
    grouping,
    key: [filter, grouping, typed === null, newestId].join(),
    startAt: chosen ? null : newestId,
    arrange(change) {
      setChosen({ ...chosen, ...change });
      if (change.grouping) setGrouping(change.grouping);
    },
  };
}
