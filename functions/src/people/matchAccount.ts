import type { User } from '@overto/domain/accounts/user';
import type { Person } from '@overto/domain/people/person';
import { users, userWithEmail } from '../accounts/store';
import { all } from '../platform/collection';
import type { Work } from '../platform/work';
import { persons } from './store';

/** Finds the account behind a contact. Only a hand-off does, so saving a contact reveals nothing. */
export async function matchAccount(work: Work, person: Person): Promise<User | null> {
  const { db } = work.server;
  if (person.email === null) return null;
  const remembered = person.userId && (await work.get(users(db).doc(person.userId)));
  const [user = null] = remembered ? [remembered] : await all(userWithEmail(db, person.email));
  const userId = user?.id ?? null;
  if (userId !== person.userId)
    work.set(persons(db).doc(person.id), { ...person, userId, rev: person.rev + 1 });
  return user;
}
