import { addressOf, type Person, type PersonDetails } from '@overto/domain/people/person';
import { writtenAddress } from '@overto/domain/people/writtenAddress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContacts } from '../../hooks/useContacts';
import { useSubmit } from '../../hooks/useSession';
import { PersonForm } from './PersonForm';

export function EditPerson({ person, onSaved }: { person: Person; onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmit();
  const contacts = useContacts();
  const address = writtenAddress(person);

  function save(details: PersonDetails): string | undefined {
    const other = writtenAddress(details) !== address && contacts.at(addressOf(details).to);
    if (other) return t('people.addressTaken', { name: other.name });
    submit({ type: 'savePerson', personId: person.id, details });
    onSaved();
    return undefined;
  }
  return (
    <PersonForm
      initial={{ name: person.name, language: person.language, address }}
      saveLabel={t('common.save')}
      addressHint={t('people.correctionHint')}
      onSave={save}
    />
  );
}
