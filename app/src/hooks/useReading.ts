import { isUnread, readMark } from '@overto/domain/tasks/mark';
import { isMine, isSelfAssigned, type Task } from '@overto/domain/tasks/task';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { InSight } from './inSight';
import { useSession, useSubmit } from './useSession';
import { useMark } from './useView';

/**
 * Having a task in sight marks it read, and tells its creator that the assignee opened it. If it was
 * opened with news, this gives the revision that had been read before, and otherwise 0.
 */
export function useReading(task: Task): number {
  const submit = useSubmit();
  const { id: userId } = useSession().account;
  const isInSight = use(InSight);
  const mark = useMark(task.id);
  const hasNews = isUnread(task, mark, userId);
  const [readBefore] = useState(hasNews ? (mark?.readRev ?? 0) : 0);

  const read = useEffectEvent(() => {
    if (isMine(task, userId) && !isSelfAssigned(task) && task.openedAt === null)
      submit({ type: 'open', taskId: task.id });
    if (hasNews) submit({ type: 'mark', mark: readMark(task) });
  });
  useEffect(() => {
    if (isInSight) read();
  }, [isInSight, task.lastEvent.id, task.lastChat?.rev]);
  return readBefore;
}
