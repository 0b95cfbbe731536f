import { assigneeIdOf } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/useGroup';
import { PersonPicker } from '../PersonPicker/PersonPicker';
import { Text } from '../Text/Text';
import { useFinish, type BodyProps } from './bodyProps';

export function Reassign(props: BodyProps): ReactElement {
  const { t } = useTranslation();
  const { task } = props;
  const finish = useFinish(props);
  const group = useGroup(task.groupId);
  return (
    <>
      <Text ink="muted">{t('task.reassignNote')}</Text>
      <PersonPicker
        group={group}
        hide={id => id === assigneeIdOf(task)}
        onPick={assignee => finish({ type: 'reassign', assignee })}
      />
    </>
  );
}
