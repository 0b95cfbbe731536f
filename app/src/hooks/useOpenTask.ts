import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

/** Which of two panes a component is in. Null when there is only one. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);

/** The id of the task in the detail pane. */
export const SelectedTask = createContext<string | undefined>(undefined);

/** Opens a task beside the list where there is room, and over it otherwise. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  const hasPanes = use(PaneContext) !== null;
  return useCallback(
    taskId =>
      hasPanes
        ? navigation.dispatch(CommonActions.setParams({ task: taskId }))
        : navigation.navigate('Task', { taskId }),
    [navigation, hasPanes],
  );
}
