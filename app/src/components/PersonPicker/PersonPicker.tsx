import { refOfMember, type Group } from '@overto/domain/groups/group';
import type { TypedPerson } from '@overto/domain/people/contactForm';
import type { PersonDetails } from '@overto/domain/people/person';
import { personMatcher } from '@overto/domain/people/personMatcher';
import { writtenAddress } from '@overto/domain/people/writtenAddress';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { fold } from '@overto/domain/text/fold';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcquaintances, useMyself } from '../../hooks/useAcquaintances';
import { useContacts } from '../../hooks/useContacts';
import { useDraft } from '../../hooks/useDraft';
import { useLayout } from '../../hooks/useSurroundings';
import { useMe } from '../../hooks/useView';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { TextField } from '../TextField/TextField';
import { DeviceContacts } from './DeviceContacts';
import { PeopleSection, type Candidate } from './PeopleSection';
import { PersonForm } from './PersonForm';

interface Props {
  /** Its members are offered first. */
  group?: Group | null;
  /** What to call someone new, where a name is already known. */
  newName?: string;
  /** Leaves people out. `id` is their account's id, or else their contact's. */
  hide?(id: string, assignee: AssigneeRef): boolean;
  onPick(assignee: AssigneeRef): void;
}

/** The content of a sheet: Me, recent people, the device's contacts, or someone typed in. */
export function PersonPicker({ group, newName = '', hide, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useMe();
  const myself = useMyself();
  const { hasRail } = useLayout();
  const acquaintances = useAcquaintances();
  const contacts = useContacts();
  const [typed, setTyped] = useState('');
  const [newcomer, setNewcomer] = useState<{ name: string; address: string } | null>(null);
  const [unsaved, keepUnsaved] = useDraft<TypedPerson | null>('newcomer', null);

  function add(details: PersonDetails): undefined {
    keepUnsaved(null);
    onPick(contacts.add(details));
  }

  if (newcomer) {
    return (
      <>
        <PersonForm
          initial={{ language, ...newcomer }}
          saveLabel={t('people.add')}
          addressHint={t('people.addressHint')}
          onEdit={keepUnsaved}
          onSave={add}
        />
        <Button kind="quiet" label={t('people.backToList')} onPress={() => setNewcomer(null)} />
      </>
    );
  }

  const isWanted = personMatcher(typed);
  const offer = (
    id: string,
    assignee: AssigneeRef,
    detail?: string,
    label = assignee.name,
  ): Candidate[] =>
    hide?.(id, assignee) || !isWanted(fold(`${label} ${detail ?? ''}`))
      ? []
      : [{ id, name: assignee.name, label, detail, onPress: () => onPick(assignee) }];

  const members = group?.members.filter(({ userId }) => userId !== myself.id) ?? [];
  const others = acquaintances.filter(
    ({ ids }) => !members.some(({ personId }) => ids.includes(personId)),
  );
  const inGroup = members.flatMap(member => offer(member.personId, refOfMember(member)));
  const recent = [
    ...offer(myself.id, myself, myself.name, t('common.me')),
    ...others.flatMap(({ id, assignee, contact }) =>
      offer(id, assignee, contact ? writtenAddress(contact) : undefined),
    ),
  ];
  const isAddress = /[@\d]/.test(typed);

  function addTyped(): void {
    if (isAddress) setNewcomer({ name: newName, address: typed });
    else if (typed || newName || !unsaved) setNewcomer({ name: typed || newName, address: '' });
    else setNewcomer(unsaved);
  }

  // Enter picks nobody, as a pick can send at once and part of an address can match someone else's.
  function enter(): void {
    if (isAddress && inGroup.length + recent.length === 0) addTyped();
  }

  return (
    <>
      <TextField
        round
        hideLabel
        // On a phone the keyboard would cover the people.
        autoFocus={hasRail}
        label={t('people.search')}
        placeholder={t('people.search')}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={enter}
      />
      <ListRow
        icon={UserPlus}
        label={t('people.someoneNew')}
        detail={t('people.someoneNewDetail')}
        onPress={addTyped}
      />
      {group && <PeopleSection title={group.name} people={inGroup} />}
      <PeopleSection title={t('people.recent')} people={recent} />
      <DeviceContacts isWanted={isWanted} onPick={setNewcomer} />
    </>
  );
}
