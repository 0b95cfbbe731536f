import type { User } from '@overto/domain/accounts/user';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { messageAbout, type Message } from '@overto/domain/delivery/messagesFor';
import type { prepareText } from '@overto/domain/delivery/prepareText';
import { LIMITS } from '@overto/domain/limits';
import { addressOf } from '@overto/domain/people/person';
import { isActive } from '@overto/domain/tasks/task';
import { DAY, SECOND } from '@overto/domain/time/durations';
import { compact, maxBy, uniq } from 'es-toolkit';
import { mintLink } from '../links/tokens';
import { persons } from '../people/store';
import { all, read } from '../platform/collection';
import { spend } from '../platform/quota';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { tasks } from '../tasks/store';
import { itemize } from './itemize';
import { gatherNews } from './news';
import { addressKeyOf, isStopped } from './stops';
import { deliveriesAbout } from './store';

/** Someone is holding their phone, waiting for Messages to open. */
const TRANSLATOR_PATIENCE = 4 * SECOND;

/** The latest message about a task, and the hand-off or check-in that still waits, if one does. */
async function toTell(
  { db }: Server,
  user: User,
  personId: string,
  taskId: string,
): Promise<Message[]> {
  const [task, past] = await Promise.all([
    read(tasks(db).doc(taskId)),
    all(deliveriesAbout(db, taskId, user.id, personId)),
  ]);
  if (past.length > 0) {
    const waiting = past.find(({ id, state }) => id === task?.delivery?.id && state === 'unsent');
    return uniq(compact([waiting, maxBy(past, ({ rev }) => rev)]));
  }
  // Deliveries are kept for less time than a task can stay open.
  const isTheirs = task?.creatorId === user.id && task.assigneePersonId === personId;
  return isTheirs && isActive(task) ? [messageAbout(task, 'handOff')] : [];
}

function authorize(server: Server, user: User, number: string): Promise<void> {
  const limit = LIMITS.messagesPerSenderPerDay;
  return transact(server, async work => {
    if (await isStopped(work, user.id, number)) throw new Failure('stopped');
    if (await spend(work, { name: 'textsPrepared', subject: user.id, limit, window: DAY }))
      throw new Failure('tooManyMessages');
  });
}

export async function handlePrepareText(
  server: Server,
  user: User,
  { personId, taskIds }: RequestOf<typeof prepareText>,
): Promise<ResponseOf<typeof prepareText>> {
  const [person, ...messages] = await Promise.all([
    read(persons(server.db).doc(personId)),
    ...uniq(taskIds).map(taskId => toTell(server, user, personId, taskId)),
  ]);
  const news = await gatherNews(server, personId, messages.flat());
  if (!person || addressOf(person).channel !== 'sms' || news.length === 0)
    throw new Failure('notFound');
  const { to } = addressOf(person);
  await authorize(server, user, to);

  const { language } = person;
  const holder = {
    personId,
    senderId: user.id,
    addressKey: addressKeyOf(server, to),
    isShared: true,
  };
  const [items, { ownPhoneText }] = await Promise.all([
    itemize(
      server,
      news,
      { language, urlOf: task => mintLink(server, holder, task) },
      TRANSLATOR_PATIENCE,
    ),
    import('./wording/textMessage'),
  ]);
  return {
    to: person.ownerId === user.id ? to : null,
    text: ownPhoneText(items, { senderName: user.displayName, language, now: server.now() }),
  };
}
