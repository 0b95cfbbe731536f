import { isActive, type DeliveryMark, type Task } from '../tasks/task';
import type { Delivery } from './delivery';
import { isOngoing } from './messageKind';

export type Attempt = Pick<Delivery, 'id' | 'kind' | 'channel' | 'state'>;

/** How a message shows on its task, or null if the creator would have nothing to do about it. */
export function markFor({ id, kind, channel, state }: Attempt, task: Task): DeliveryMark | null {
  if (!isOngoing(kind) || !isActive(task) || state === 'offered') return null;
  return {
    id,
    kind,
    channel,
    state: state === 'queued' || state === 'sent' ? 'dispatched' : state,
  };
}
