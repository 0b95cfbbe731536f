import type { Delivery } from '@overto/domain/delivery/delivery';
import { markFor, type Attempt } from '@overto/domain/delivery/markFor';
import { isAnswer, isFinal, mustBeSent } from '@overto/domain/delivery/messageKind';
import { messagesFor, type Message, type Party } from '@overto/domain/delivery/messagesFor';
import type { Task } from '@overto/domain/tasks/task';
import { DAY } from '@overto/domain/time/durations';
import type { Work } from '../platform/work';
import type { Batch, TaskChange, TaskEffect } from '../tasks/change';
import { saveTask } from '../tasks/saveTask';
import { enclose } from './enclose';
import { findRecipient } from './findRecipient';
import { isStopped } from './stops';
import { deliveries, type StoredDelivery } from './store';

const DELIVERY_LIFETIME = 90 * DAY;

type Fate = Pick<Delivery, 'state' | 'error'>;

async function dispatch(batch: Batch, party: Party, delivery: StoredDelivery): Promise<Fate> {
  const { work } = batch;
  const { kind, senderId, to, channel } = delivery;
  if (party.standing === 'barred' || (!isAnswer(kind) && (await isStopped(work, senderId, to))))
    return { state: 'failed', error: 'stopped' };
  if (channel === 'sms' && !work.server.settings.SMS_GATEWAY)
    return { state: mustBeSent(kind) ? 'unsent' : 'offered', error: null };
  const error = await enclose(batch, delivery);
  return { state: error ? 'failed' : 'queued', error };
}

async function queue(
  batch: Batch,
  task: Task,
  party: Party,
  message: Message,
): Promise<Attempt | null> {
  const { work, actor } = batch;
  const recipient = await findRecipient(work, party, task);
  const ref = deliveries(work.server.db).doc();
  // A contact goes with its owner's account, and may still hold other members' tasks.
  if (!recipient) return { id: ref.id, kind: message.kind, channel: 'email', state: 'failed' };
  const setting = isAnswer(message.kind) ? 'emailAnswers' : 'emailTasks';
  if (party.standing === 'account' && recipient.notices?.[setting] === false) return null;

  const now = work.server.now();
  const draft: StoredDelivery = {
    ...message,
    id: ref.id,
    creatorId: recipient.isKnownToCreator ? task.creatorId : null,
    senderId: actor.id,
    senderName: actor.name,
    recipientId: party.id,
    hasAccount: party.standing === 'account',
    channel: recipient.channel,
    to: recipient.to,
    language: recipient.language,
    state: 'queued',
    error: null,
    createdAt: now,
    expiresAt: now + DELIVERY_LIFETIME,
  };
  const delivery = { ...draft, ...(await dispatch(batch, party, draft)) };
  work.set(ref, delivery);
  return delivery;
}

async function recordSharing(work: Work, { before, after }: TaskChange): Promise<void> {
  if (after?.delivery?.state !== 'shared' || before?.delivery?.state === 'shared') return;
  const ref = deliveries(work.server.db).doc(after.delivery.id);
  const delivery = await work.get(ref);
  if (delivery) work.set(ref, { ...delivery, state: 'shared', error: null });
}

/** Writes a Delivery for everyone who is told of a change. If nobody is, it reads nothing. */
export const queueMessages: TaskEffect = async (batch, change) => {
  const { before, after } = change;
  await recordSharing(batch.work, change);
  for (const { party, message } of messagesFor(change)) {
    const task = isFinal(message.kind) ? before : after;
    const delivery = task && (await queue(batch, task, party, message));
    const mark = delivery && after && markFor(delivery, after);
    // Part of the command's own revision: a second write would race the next command.
    if (mark) saveTask(batch.work, after, { ...after, delivery: mark });
  }
};
