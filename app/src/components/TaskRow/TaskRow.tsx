import type { Task } from '@overto/domain/tasks/task';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LatestNews } from './LatestNews';
import { TaskByline } from './TaskByline';
import { TaskCard } from './TaskCard';
import { useStyles } from './TaskRow.styles';

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactElement {
  return (
    <TaskCard task={task}>
      <TaskByline task={task} />
      <View style={useStyles().besideMenu}>
        <LatestNews task={task} />
      </View>
    </TaskCard>
  );
});
