import { refOfMember, type Group } from '@overto/domain/groups/group';
import { addressOf } from '@overto/domain/people/person';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { fold } from '@overto/domain/text/fold';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcquaintances, useMyself } from '../../hooks/useAcquaintances';
import { useContacts } from '../../hooks/useContacts';
import { useMe } from '../../hooks/useView';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { TextField } from '../TextField/TextField';
import { DeviceContacts } from './DeviceContacts';
import { PeopleSection, type Candidate } from './PeopleSection';
import { PersonForm } from './PersonForm';

interface Props {
  /** Its members are offered first. */
  group?: Group;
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
  const acquaintances = useAcquaintances();
  const contacts = useContacts();
  const [typed, setTyped] = useState('');
  const [newcomer, setNewcomer] = useState<{ name: string; address: string } | null>(null);

  if (newcomer) {
    return (
      <>
        <PersonForm
          initial={{ ...newcomer, language }}
          saveLabel={t('people.add')}
          addressHint={t('people.addressHint')}
          onSave={details => void onPick(contacts.add(details))}
        />
        <Button kind="quiet" label={t('people.backToList')} onPress={() => setNewcomer(null)} />
      </>
    );
  }

  const wanted = fold(typed.trim());
  const offer = (
    id: string,
    assignee: AssigneeRef,
    detail?: string,
    label = assignee.name,
  ): Candidate[] =>
    hide?.(id, assignee) || !fold(`${label} ${detail ?? ''}`).includes(wanted)
      ? []
      : [{ id, name: assignee.name, label, detail, onPress: () => onPick(assignee) }];

  const members = group?.members.filter(({ userId }) => userId !== myself.id) ?? [];
  const others = acquaintances.filter(
    ({ ids }) => !members.some(({ personId }) => ids.includes(personId)),
  );
  const isAddress = /[@\d]/.test(typed);

  return (
    <>
      <TextField
        round
        hideLabel
        label={t('people.search')}
        placeholder={t('people.search')}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <ListRow
        icon={UserPlus}
        label={t('people.someoneNew')}
        detail={t('people.someoneNewDetail')}
        onPress={() =>
          setNewcomer({
            name: isAddress ? newName : typed || newName,
            address: isAddress ? typed : '',
          })
        }
      />
      {group && (
        <PeopleSection
          title={group.name}
          people={members.flatMap(member => offer(member.personId, refOfMember(member)))}
        />
      )}
      <PeopleSection
        title={t('people.recent')}
        people={[
          ...offer(myself.id, myself, myself.name, t('common.me')),
          ...others.flatMap(({ id, assignee, contact }) =>
            offer(id, assignee, contact ? addressOf(contact).to : undefined),
          ),
        ]}
      />
      <DeviceContacts wanted={wanted} onPick={setNewcomer} />
    </>
  );
}
