import { addressOf, type Person, type PersonDetails } from '@overto/domain/people/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContacts } from '../../hooks/useContacts';
import { useSubmit } from '../../hooks/useSession';
import { PersonForm } from './PersonForm';

export function EditPerson({ person, onSaved }: { person: Person; onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmit();
  const contacts = useContacts();
  const address = addressOf(person).to;

  function save(details: PersonDetails): string | undefined {
    const other = addressOf(details).to !== address && contacts.withAddressOf(details);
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
