import { isOnTime } from '@overto/domain/kids/stamp';
import { useView } from './useView';

/** A kid's on-time stamps, counting the taps that the server has yet to hear of. */
export function useStampsEarned(): number {
  return useView(({ kid, tasks, queuedEvents }) => {
    const queued = queuedEvents.filter(
      ({ type, at, taskId }) => type === 'done' && isOnTime(at, tasks.get(taskId)?.dueAt ?? null),
    );
    return (kid?.onTimeStamps ?? 0) + queued.length;
  });
}
