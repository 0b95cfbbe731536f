import { leadingAddress } from '@overto/domain/people/leadingAddress';
import type { PersonDetails } from '@overto/domain/people/person';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { Row } from '../../../components/Layout/Layout';
import { PersonForm } from '../../../components/PersonPicker/PersonForm';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useContacts } from '../../../hooks/useContacts';
import { usePorts } from '../../../hooks/usePorts';
import { useMe } from '../../../hooks/useView';
import type { TaskForm } from '../useTaskForm';

/** A line that starts with an address, a number or a new name is probably meant for that person. */
export function SendToOffer({ form }: { form: TaskForm }): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useMe();
  const contacts = useContacts();
  const [isAdding, setAdding] = useState(false);
  const lead = leadingAddress(form.line, usePorts().locale().region);
  if (!lead && !form.stranger) return null;

  const { written: address = '', rest: title = form.line } = lead ?? {};
  const name = lead ? '' : (form.stranger ?? '');
  const known = lead && contacts.at(lead.to);

  function handTo(details: PersonDetails): undefined {
    setAdding(false);
    form.set({ title, assignee: contacts.add(details) });
  }

  return (
    <Row>
      <Chip
        icon={UserPlus}
        label={t('form.sendTo', { whom: known?.name ?? (address || name) })}
        onPress={() => (known ? handTo(known) : setAdding(true))}
      />
      {isAdding && (
        <Sheet title={t('people.someoneNew')} onClose={() => setAdding(false)}>
          <PersonForm
            initial={{ name, address, language }}
            saveLabel={t('people.add')}
            onSave={handTo}
          />
        </Sheet>
      )}
    </Row>
  );
}
