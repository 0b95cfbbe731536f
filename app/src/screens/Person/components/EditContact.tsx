import type { Person } from '@overto/domain/people/person';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button/IconButton';
import { EditPerson } from '../../../components/PersonPicker/EditPerson';
import { Sheet } from '../../../components/Sheet/Sheet';

interface Props {
  contact: Person;
  onSaved(): void;
}

export function EditContact({ contact, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);

  function finish(): void {
    setEditing(false);
    onSaved();
  }

  return (
    <>
      <IconButton icon={Pencil} label={t('people.edit')} onPress={() => setEditing(true)} />
      {isEditing && (
        <Sheet title={t('people.edit')} onClose={() => setEditing(false)}>
          <EditPerson person={contact} onSaved={finish} />
        </Sheet>
      )}
    </>
  );
}
