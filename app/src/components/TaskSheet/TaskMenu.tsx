import type { ReactElement } from 'react';
import { useTaskActions, type ActionName } from '../../hooks/useTaskActions';
import { Menu } from '../Sheet/Menu';
import { ACTION_ICONS } from '../TaskActions/actionIcons';
import type { BodyProps } from './bodyProps';

const EVERYDAY: ActionName[] = [
  'accept',
  'decline',
  'text',
  'start',
  'done',
  'reopen',
  'askReopen',
  'checkIn',
  'note',
  'due',
  'askTime',
  'snooze',
  'unsnooze',
  'edit',
  'reassign',
  'takeBack',
  'handBack',
  'resend',
];
const DRASTIC: ActionName[] = ['cancel', 'delete', 'stop'];

export function TaskMenu({ task, close }: BodyProps): ReactElement {
  const actions = useTaskActions(task, [...EVERYDAY, ...DRASTIC]);
  return (
    <Menu
      onClose={close}
      items={actions.map(({ name, ...action }) => ({
        ...action,
        icon: ACTION_ICONS[name],
        danger: DRASTIC.includes(name),
      }))}
    />
  );
}
