import type { DeliveryError } from '@overto/domain/delivery/delivery';
import { isAnswer } from '@overto/domain/delivery/messageKind';
import { LIMITS } from '@overto/domain/limits';
import { DAY } from '@overto/domain/time/durations';
import { spend, type Quota } from '../platform/quota';
import type { Batch } from '../tasks/change';
import { CLAIM_LENGTH } from './claim';
import { envelopes, type StoredDelivery } from './store';

type Allowance = Quota & { error: DeliveryError };

function daily(name: string, subject: string, limit: number, error: DeliveryError): Allowance {
  return { name, subject, limit, window: DAY, error };
}

function allowancesFor({ senderId, to, channel, kind }: StoredDelivery): Allowance[] {
  // Answers count apart, so that a day of finished tasks can't keep new ones from arriving.
  const inbox = isAnswer(kind) ? 'answersTo' : 'messagesTo';
  const texts = daily('textsFrom', senderId, LIMITS.gatewayTextsPerDay, 'textLimit');
  return [
    daily('messagesFrom', senderId, LIMITS.messagesPerSenderPerDay, 'senderLimit'),
    daily(inbox, to, LIMITS.messagesPerAddressPerDay, 'addressLimit'),
    ...(channel === 'sms' ? [texts] : []),
  ];
}

/** One email holds a batch's news for a person. A text has room for one link, so for one task. */
function envelopeId(batchId: string, delivery: StoredDelivery): string {
  const { senderId, recipientId, channel, kind, taskId } = delivery;
  const topic = isAnswer(kind) ? 'answers' : 'tasks';
  return [batchId, senderId, recipientId, channel === 'sms' ? taskId : topic].join('_');
}

/** Puts a delivery in its envelope. Only a new envelope counts against the daily limits. */
export async function enclose(
  batch: Batch,
  delivery: StoredDelivery,
): Promise<DeliveryError | null> {
  const { work } = batch;
  const collection = envelopes(work.server.db);
  const id = envelopeId(batch.id, delivery);
  const open = work.known(collection).find(envelope => envelope.id === id);
  const exhausted = open ? null : await spend(work, ...allowancesFor(delivery));
  if (exhausted) return exhausted.error;

  work.set(collection.doc(id), {
    id,
    deliveryIds: [...(open?.deliveryIds ?? []), delivery.id],
    attempts: 0,
    retryAt: work.server.now() + CLAIM_LENGTH,
  });
  return null;
}
