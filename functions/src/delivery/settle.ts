import type { DeliveryError } from '@overto/domain/delivery/delivery';
import { isActive } from '@overto/domain/tasks/task';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { amendTask } from '../tasks/saveTask';
import { tasks } from '../tasks/store';
import type { News } from './news';
import { deliveries, envelopes, type Envelope } from './store';

async function markNotDelivered(work: Work, envelope: Envelope, told: News[]): Promise<void> {
  const collection = tasks(work.server.db);
  await work.load(told.map(({ taskId }) => collection.doc(taskId)));
  for (const { taskId, kind } of told) {
    const task = await work.get(collection.doc(taskId));
    if (!task || !isActive(task)) continue;
    const mark = task.delivery;
    if (mark?.state === 'dispatched' && envelope.deliveryIds.includes(mark.id))
      amendTask(work, task, { delivery: { ...mark, kind, state: 'failed' } });
  }
}

/** Records how an envelope ended. Only a failure touches the tasks, so success races nothing. */
export function settle(
  server: Server,
  envelope: Envelope,
  told: News[],
  error: DeliveryError | null,
): Promise<void> {
  return transact(server, async work => {
    const refs = envelope.deliveryIds.map(id => deliveries(server.db).doc(id));
    await work.load(refs);
    for (const ref of refs) {
      const delivery = await work.get(ref);
      // One that was out of date by its turn was never a message, and leaves no record.
      const wasTold = delivery && told.some(({ taskId }) => taskId === delivery.taskId);
      work.set(ref, wasTold ? { ...delivery, state: error ? 'failed' : 'sent', error } : null);
    }
    if (error) await markNotDelivered(work, envelope, told);
    work.delete(envelopes(server.db).doc(envelope.id));
  });
}
