import type { Task } from '@overto/domain/tasks/task';
import { useAct, type TaskIntent } from '../../hooks/useAct';

export interface BodyProps {
  task: Task;
  close(): void;
}

/** Closes the sheet and makes the change that it asked about. */
export function useFinish({ task, close }: BodyProps): (intent: TaskIntent) => void {
  const act = useAct();
  return intent => {
    close();
    act([task.id], intent);
  };
}
