import type { Task } from '@overto/domain/tasks/task';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { TaskRow } from '../TaskRow/TaskRow';
import { VirtualList } from '../VirtualList/VirtualList';

export interface TaskSection {
  id: string;
  heading: ReactElement;
  tasks: Task[];
}

type Item = Task | TaskSection;

type Props = Omit<ComponentProps<typeof VirtualList<Item>>, 'items' | 'render'> & {
  sections: TaskSection[];
};

const keyOf = (item: Item): string => item.id;
const typeOf = (item: Item): string => ('heading' in item ? 'heading' : 'task');
const render = (item: Item): ReactElement =>
  'heading' in item ? (
    <View style={{ paddingTop: SPACE.snug }}>{item.heading}</View>
  ) : (
    <TaskRow task={item} />
  );

/** Task rows under headings. A section with no tasks is left out. */
export function TaskList({ sections, ...rest }: Props): ReactElement {
  const items = useMemo(
    () =>
      sections.flatMap((section): Item[] =>
        section.tasks.length > 0 ? [section, ...section.tasks] : [],
      ),
    [sections],
  );
  return (
    <VirtualList
      {...rest}
      items={items}
      render={render}
      keyExtractor={keyOf}
      getItemType={typeOf}
    />
  );
}
