import { LIMITS } from '@overto/domain/limits';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { PersonPicker } from '../../../components/PersonPicker/PersonPicker';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';

interface Props {
  /** Who is already in. */
  personIds: string[];
  main?: boolean;
  busy?: boolean;
  onPick(person: AssigneeRef): void;
}

export function AddPerson({ personIds, main, busy, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  if (personIds.length >= LIMITS.groupMembers)
    return <Text ink="muted">{t('failures.groupFull', LIMITS)}</Text>;

  return (
    <>
      <Button
        main={main}
        kind={main ? 'primary' : 'secondary'}
        icon={UserPlus}
        label={t('groups.members.add')}
        busy={busy}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet tall title={t('groups.members.add')} onClose={() => setPicking(false)}>
          <PersonPicker
            hide={(id, person) =>
              person.kind === 'kid' || personIds.includes(id) || personIds.includes(person.id)
            }
            onPick={person => {
              setPicking(false);
              if (!personIds.includes(person.id)) onPick(person);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
