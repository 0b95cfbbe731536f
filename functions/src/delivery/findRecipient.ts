import type { NoticeSettings } from '@overto/domain/accounts/user';
import type { Party } from '@overto/domain/delivery/messagesFor';
import { addressOf, type Address } from '@overto/domain/people/person';
import type { Task } from '@overto/domain/tasks/task';
import type { Language } from '@overto/domain/text/language';
import { users } from '../accounts/store';
import { persons } from '../people/store';
import type { Work } from '../platform/work';

export interface Recipient extends Address {
  language: Language;
  /** Null for someone with no account, for whom a message is the only way to hear. */
  notices: NoticeSettings | null;
  /** False where the creator met them through a task or a group, and never typed the address. */
  isKnownToCreator: boolean;
}

/** Where a message goes. `task` is the task as it stands, or stood, with that party on it. */
export async function findRecipient(
  work: Work,
  party: Party,
  task: Task,
): Promise<Recipient | null> {
  const { db } = work.server;
  const isCreator = party.id === task.creatorId;
  const userRef = party.standing === 'contact' ? null : users(db).doc(party.id);
  const personRef =
    !isCreator && task.assigneeKind === 'contact' ? persons(db).doc(task.assigneePersonId) : null;
  await work.load([userRef, personRef].filter(ref => ref !== null));
  const person = personRef && (await work.get(personRef));
  const isKnownToCreator = isCreator || person?.ownerId === task.creatorId;

  if (!userRef)
    return (
      person && { ...addressOf(person), language: person.language, notices: null, isKnownToCreator }
    );
  const user = await work.get(userRef);
  if (!user) return null;
  const { email, language, notices } = user;
  return { channel: 'email', to: email, language, notices, isKnownToCreator };
}
