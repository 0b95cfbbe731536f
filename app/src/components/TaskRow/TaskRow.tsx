import { isActive, isMine, type Task } from '@overto/domain/tasks/task';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFinishFromRow } from '../../hooks/useFinishFromRow';
import { useSession } from '../../hooks/useSession';
import { IconButton } from '../Button/IconButton';
import { LatestNews } from './LatestNews';
import { TaskByline } from './TaskByline';
import { TaskCard } from './TaskCard';
import { useStyles } from './TaskRow.styles';

function DoneShortcut({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const finish = useFinishFromRow();
  return (
    <IconButton
      decisive
      kind="bare"
      icon={CircleCheck}
      label={t('lists.markDone', { title: task.title })}
      style={useStyles().shortcut}
      onPress={() => finish(task)}
    />
  );
}

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const isMineToDo = isMine(task, useSession().account.id) && isActive(task);
  return (
    <TaskCard task={task} shortcut={isMineToDo && <DoneShortcut task={task} />}>
      <TaskByline task={task} />
      <View style={[styles.besideMenu, isMineToDo && styles.besideShortcut]}>
        <LatestNews task={task} />
      </View>
    </TaskCard>
  );
});
