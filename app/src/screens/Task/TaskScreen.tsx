import { isHandedOff } from '@overto/domain/tasks/task';
import { StackActions } from '@react-navigation/native';
import { use, useEffect, type ReactElement } from 'react';
import { TaskDetail } from '../../components/TaskDetail/TaskDetail';
import { InSight } from '../../hooks/inSight';
import { useGoBack } from '../../hooks/useGoBack';
import { useGoToArea } from '../../hooks/useGoToArea';
import { useSession } from '../../hooks/useSession';
import { useLayout } from '../../hooks/useSurroundings';
import { useTask } from '../../hooks/useView';
import { PANE_HOSTS, type ScreenProps } from '../../routes';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { taskId } = route.params;
  const { id } = useSession().account;
  const task = useTask(taskId);
  const isTheirs = task !== null && isHandedOff(task, id);
  const isUnfolded = useLayout().hasTwoPanes && use(InSight) && task !== null;

  // With room for two panes, the task moves beside the list that it was opened from.
  useEffect(() => {
    const list = navigation.getState().routes.at(-2);
    if (!isUnfolded || !list || !PANE_HOSTS.includes(list.name)) return;
    const host = list.name === 'Mine' && isTheirs ? 'HandedOff' : list.name;
    navigation.dispatch(StackActions.popTo(host, { task: taskId }, { merge: true }));
  }, [isUnfolded, isTheirs, navigation, taskId]);

  // Opened by its address, a task has Mine behind it whichever list it is on.
  const goBack = useGoBack();
  const goToArea = useGoToArea();
  const isOverMine = navigation.getState().routes.at(-2)?.name === 'Mine';
  const close = (): void => (isOverMine && isTheirs ? goToArea('HandedOff') : goBack());
  return <TaskDetail key={taskId} taskId={taskId} onClose={close} />;
}
