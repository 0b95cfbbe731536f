import { counterpartOf, isActive, type Task } from '@overto/domain/tasks/task';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useOpenTask } from '../../hooks/useOpenTask';
import { useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useView';
import { Avatar } from '../Avatar/Avatar';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { StatusTag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TaskByline } from './TaskByline';
import { useStyles } from './TaskRow.styles';

interface Props extends Pick<Task, 'id' | 'title'> {
  /** Why it is cited, in place of who has it and when it is due. */
  detail?: string;
}

/** A task that the assistant draws on, set into a card. An old one may not be on the device yet. */
export function TaskCitation({ id, title, detail }: Props): ReactElement {
  const { account } = useSession();
  const openTask = useOpenTask();
  const task = useTask(id);
  return (
    <Touchable style={useStyles().citation} onPress={() => openTask(id)}>
      {task && <Avatar name={counterpartOf(task, account.id).name} size={32} />}
      <Column fill gap="none">
        <Text variant="label" numberOfLines={2}>
          {task?.title ?? title}
        </Text>
        {detail ? (
          <Text variant="meta" ink="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : (
          task && <TaskByline task={task} />
        )}
      </Column>
      {task && !detail && !isActive(task) && <StatusTag status={task.status} />}
      <Icon of={ChevronRight} ink="muted" />
    </Touchable>
  );
}
