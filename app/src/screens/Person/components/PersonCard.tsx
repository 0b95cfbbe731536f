import type { Acquaintance } from '@overto/domain/people/acquaintances';
import { addressOf } from '@overto/domain/people/person';
import type { Task } from '@overto/domain/tasks/task';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Card } from '../../../components/Card/Card';
import { Column, Row } from '../../../components/Layout/Layout';
import { EditPerson } from '../../../components/PersonPicker/EditPerson';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';
import { useRouteTo } from '../../../hooks/useRouteTo';
import { MoveAll } from './MoveAll';

interface Props {
  name: string | null;
  /** Unset for a former member, and for another user's contact. */
  person: Acquaintance | undefined;
  handedOff: Task[];
  onCorrected(contactId: string): void;
}

export function PersonCard({ name, person, handedOff, onCorrected }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRouteTo(person?.assignee ?? null);
  const [sheet, setSheet] = useState<'edit' | 'move' | null>(null);
  const close = (): void => setSheet(null);
  const contact = person?.contact;

  return (
    <Card gap="m">
      <Row gap="m">
        <Avatar name={name} size={52} />
        <Column fill gap="none">
          {contact && (
            <Text selectable bold>
              {addressOf(contact).to}
            </Text>
          )}
          <Text variant="meta" ink="muted">
            {t(`people.routes.${route ?? (name === null ? 'gone' : 'throughGroup')}`)}
          </Text>
        </Column>
        {contact && (
          <IconButton
            kind="outlined"
            icon={Pencil}
            label={t('people.edit')}
            onPress={() => setSheet('edit')}
          />
        )}
      </Row>
      <Row wrap gap="snug">
        {person && (
          <Button
            icon={Plus}
            label={t('common.newTask')}
            onPress={() => navigation.navigate('NewTask', { personId: person.id })}
          />
        )}
        {handedOff.length > 0 && (
          <Button
            kind="secondary"
            label={t('people.move.action')}
            onPress={() => setSheet('move')}
          />
        )}
      </Row>
      {sheet === 'move' && <MoveAll tasks={handedOff} onClose={close} />}
      {sheet === 'edit' && contact && (
        <Sheet title={t('people.edit')} onClose={close}>
          <EditPerson
            person={contact}
            onSaved={() => {
              close();
              onCorrected(contact.id);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
