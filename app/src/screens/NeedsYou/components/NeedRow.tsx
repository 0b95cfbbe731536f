import type { Need, Reason } from '@overto/domain/tasks/needsYou';
import { memo, type ReactElement } from 'react';
import { TaskButtons } from '../../../components/TaskActions/TaskButtons';
import { TaskCard } from '../../../components/TaskRow/TaskCard';
import type { ActionName } from '../../../hooks/useTaskActions';
import { NeedTags } from './NeedTags';
import { Why } from './Why';

const ACTIONS: Record<Reason, ActionName[]> = {
  request: ['accept', 'decline'],
  undelivered: ['resend', 'reassign'],
  unsent: ['text'],
  abandoned: ['reassign', 'takeBack'],
  handedBack: ['reassign', 'start'],
  note: ['note', 'markRead'],
  mine: ['start', 'done'],
  quiet: ['checkIn', 'snooze'],
};

/** Says why a task needs the user, with the buttons that settle it. */
export const NeedRow = memo(function NeedRow({ task, reason }: Need): ReactElement {
  return (
    <TaskCard
      task={task}
      buttons={<TaskButtons task={task} names={['unsnooze', ...ACTIONS[reason]]} />}
    >
      <Why task={task} reason={reason} />
      <NeedTags task={task} />
    </TaskCard>
  );
});
