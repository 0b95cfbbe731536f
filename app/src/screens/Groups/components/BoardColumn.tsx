import type { ColumnName } from '@overto/domain/groups/board';
import type { Task } from '@overto/domain/tasks/task';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { OlderTasks } from '../../../components/TaskList/OlderTasks';
import { TaskRow } from '../../../components/TaskRow/TaskRow';
import { VirtualList } from '../../../components/VirtualList/VirtualList';

const ICONS = { Open: Inbox, Working: Play, Done: CircleCheck };

const keyOf = (task: Task): string => task.id;
const render = (task: Task): ReactElement => <TaskRow task={task} />;

export function BoardColumn({ name, tasks }: { name: ColumnName; tasks: Task[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <VirtualList
      items={tasks}
      render={render}
      keyExtractor={keyOf}
      footer={name === 'Done' && <OlderTasks />}
      empty={
        <EmptyState
          icon={ICONS[name]}
          title={t(`groups.board.empty.${name}.title`)}
          body={t(`groups.board.empty.${name}.body`)}
        />
      }
    />
  );
}
