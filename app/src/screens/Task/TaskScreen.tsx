import { StackActions } from '@react-navigation/native';
import { use, useEffect, type ReactElement } from 'react';
import { TaskDetail } from '../../components/TaskDetail/TaskDetail';
import { InSight } from '../../hooks/inSight';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useSurroundings';
import { PANE_HOSTS, type ScreenProps } from '../../routes';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { taskId } = route.params;
  const isUnfolded = useLayout().hasTwoPanes && use(InSight);

  // With room for two panes, the task moves beside the list that it was opened from.
  useEffect(() => {
    const list = navigation.getState().routes.at(-2);
    if (!isUnfolded || !list || !PANE_HOSTS.includes(list.name)) return;
    navigation.dispatch(StackActions.popTo(list.name, { task: taskId }, { merge: true }));
  }, [isUnfolded, navigation, taskId]);

  return <TaskDetail key={taskId} taskId={taskId} onClose={useGoBack()} />;
}
