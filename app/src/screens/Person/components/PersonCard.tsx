import type { Acquaintance } from '@overto/domain/people/acquaintances';
import { writtenAddress } from '@overto/domain/people/writtenAddress';
import type { Task } from '@overto/domain/tasks/task';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { useRouteTo } from '../../../hooks/useRouteTo';
import { useRoom } from '../../../hooks/useSurroundings';
import { MoveAll } from './MoveAll';

interface Props {
  name: string | null;
  /** Unset for a former member, and for another user's contact. */
  person: Acquaintance | undefined;
  handedOff: Task[];
}

export function PersonCard({ name, person, handedOff }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRouteTo(person?.assignee ?? null);
  const { isCramped } = useRoom();
  const [isMoving, setMoving] = useState(false);

  return (
    <Card gap={person || handedOff.length > 0 ? 'm' : 'none'}>
      <Row gap="m">
        {!isCramped && <Avatar name={name} />}
        <Column fill gap="none">
          {person?.contact && (
            <Text selectable variant="label">
              {writtenAddress(person.contact)}
            </Text>
          )}
          <Text variant="meta" ink="muted">
            {t(`people.routes.${route ?? (name === null ? 'gone' : 'throughGroup')}`)}
          </Text>
        </Column>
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
            onPress={() => setMoving(true)}
          />
        )}
      </Row>
      {isMoving && <MoveAll tasks={handedOff} onClose={() => setMoving(false)} />}
    </Card>
  );
}
