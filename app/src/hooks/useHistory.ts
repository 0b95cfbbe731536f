import type { ChatMessage, TaskEvent } from '@overto/domain/tasks/event';
import type { Task } from '@overto/domain/tasks/task';
import { sortBy, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useLive } from './useLive';
import { useView } from './useView';

/** The rules refuse to read under a task that is still only in the outbox. */
function useIsOnServer(taskId: string): boolean {
  return useView(
    view => !view.queuedEvents.some(event => event.taskId === taskId && event.type === 'created'),
  );
}

/** A task's events, queued ones too. Offline and never seen, it is what the task itself carries. */
export function useHistory({ id, lastEvent, recentNotes }: Task): TaskEvent[] {
  const stored = useLive<TaskEvent>(
    `${id}/events`,
    (db, { historyOf }) => historyOf(db, id),
    useIsOnServer(id),
  );
  const queued = useView(view => view.queuedEvents);
  return useMemo(() => {
    const events = [
      ...(stored ?? []),
      ...queued.filter(event => event.taskId === id),
      ...recentNotes,
      lastEvent,
    ];
    return sortBy(
      uniqBy(events, event => event.id),
      ['rev'],
    );
  }, [stored, queued, id, lastEvent, recentNotes]);
}

export function useChat({ id, groupId }: Task): ChatMessage[] {
  const stored = useLive<ChatMessage>(
    `${id}/chat`,
    (db, { chatOf }) => chatOf(db, id),
    useIsOnServer(id) && groupId !== null,
  );
  const queued = useView(view => view.queuedMessages);
  const outbox = useView(view => view.outbox);

  // A message has no revision to wait for, so it can leave the outbox before the listener has it.
  const [sent, setSent] = useState<ChatMessage[]>([]);
  const fresh = queued.filter(
    message => message.taskId === id && !sent.some(known => known.id === message.id),
  );
  if (fresh.length > 0) setSent([...sent, ...fresh]);
  const refused = sent.find(message =>
    outbox.some(({ change, refusal }) => refusal && change.id === message.id),
  );
  if (refused) setSent(sent.filter(message => message !== refused));

  return useMemo(
    () =>
      sortBy(
        uniqBy([...(stored ?? []), ...sent], message => message.id),
        ['at'],
      ),
    [stored, sent],
  );
}
