import type { Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTaskActions, type ActionName } from '../../hooks/useTaskActions';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { ACTION_ICONS } from './actionIcons';

interface Props {
  task: Task;
  names: ActionName[];
  /** Draws them as plain words, for what is less often needed. */
  quiet?: boolean;
}

/** Buttons for those of the named actions that apply. The first is the sensible next step. */
export function TaskButtons({ task, names, quiet }: Props): ReactElement | null {
  const actions = useTaskActions(task, names);
  if (actions.length === 0) return null;
  return (
    <Row wrap gap="snug">
      {actions.map(({ name, label, onPress }, index) => {
        const kind = index === 0 ? 'primary' : 'secondary';
        return (
          <Button
            key={name}
            decisive
            kind={quiet ? 'quiet' : kind}
            icon={name === 'checkIn' ? ACTION_ICONS.checkIn : undefined}
            label={label}
            onPress={onPress}
          />
        );
      })}
    </Row>
  );
}
