import {
  addressOf,
  CONTACT_ID_PREFIX,
  type Person,
  type PersonDetails,
} from '@overto/domain/people/person';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { newId } from '../services/newId';
import { useMyself } from './useAcquaintances';
import { useSubmit } from './useSession';
import { useMe, useView } from './useView';

interface Contacts {
  at(address: string): Person | undefined;
  /** The same address or number is the same person, so adding it again adds nobody. */
  add(details: PersonDetails): AssigneeRef;
}

export function useContacts(): Contacts {
  const submit = useSubmit();
  const myself = useMyself();
  const { email } = useMe();
  const persons = useView(view => view.persons);
  const at: Contacts['at'] = address =>
    [...persons.values()].find(person => addressOf(person).to === address);
  return {
    at,
    add(details) {
      if (details.email === email) return myself;
      const known = at(addressOf(details).to);
      if (known) return { kind: 'contact', id: known.id, name: known.name };
      const personId = CONTACT_ID_PREFIX + newId();
      submit({ type: 'savePerson', personId, details });
      return { kind: 'contact', id: personId, name: details.name };
    },
  };
}
