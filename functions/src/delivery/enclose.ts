import { isFirstWord } from '@overto/domain/delivery/condense';
import type { DeliveryError } from '@overto/domain/delivery/delivery';
import { isAnswer } from '@overto/domain/delivery/messageKind';
import { LIMITS } from '@overto/domain/limits';
import { DAY } from '@overto/domain/time/durations';
import { keyedHash } from '../platform/hash';
import { spend, type Quota } from '../platform/quota';
import type { Batch } from '../tasks/change';
import { CLAIM_LENGTH } from './claim';
import { deliveries, envelopes, type StoredDelivery } from './store';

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

/** One email holds a batch's news for a person. A text holds their new tasks, or news of one. */
function topicOf({ work }: Batch, delivery: StoredDelivery): string {
  const { recipientId, channel, kind, taskId } = delivery;
  if (channel === 'email') return isAnswer(kind) ? 'answers' : 'tasks';
  const earlier = work
    .known(deliveries(work.server.db))
    .filter(({ state }) => state === 'queued')
    .find(other => other.taskId === taskId && other.recipientId === recipientId);
  return isFirstWord(earlier ?? delivery) ? 'new' : `about_${taskId}`;
}

function envelopeId(batch: Batch, delivery: StoredDelivery): string {
  // The address counts too, because a contact's may be corrected in the middle of a batch.
  const { senderId, recipientId, to } = delivery;
  return keyedHash(
    batch.work.server,
    batch.id,
    senderId,
    recipientId,
    to,
    topicOf(batch, delivery),
  );
}

/** Puts a delivery in its envelope. Only a new envelope counts against the daily limits. */
export async function enclose(
  batch: Batch,
  delivery: StoredDelivery,
): Promise<DeliveryError | null> {
  const { work } = batch;
  const collection = envelopes(work.server.db);
  const id = envelopeId(batch, delivery);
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
