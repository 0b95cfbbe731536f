import type { NoticeSettings, User } from '@overto/domain/accounts/user';
import type { TaskEventType } from '@overto/domain/tasks/event';
import { isMine, type Task } from '@overto/domain/tasks/task';
import { firstName } from '@overto/domain/text/names';
import type { TFunction } from 'i18next';
import type { Notice } from '../device/ports';

const MOST_AT_ONCE = 3;

const SETTINGS = {
  created: 'deviceNewTask',
  reassigned: 'deviceNewTask',
  handed_back: 'deviceNewTask',
  started: 'deviceStarted',
  note: 'deviceNote',
  checkin_sent: 'deviceNote',
  time_requested: 'deviceNote',
  done: 'deviceDone',
} as const satisfies Partial<Record<TaskEventType, keyof NoticeSettings>>;

function isNoticed(type: TaskEventType): type is keyof typeof SETTINGS {
  return type in SETTINGS;
}

function noticeFor(task: Task, user: User, t: TFunction): Notice | null {
  const { type, actorId, actorName, text } = task.lastEvent;
  if (
    !isNoticed(type) ||
    actorId === user.id ||
    actorName === null ||
    !user.notices[SETTINGS[type]]
  )
    return null;
  const concernsUser =
    isMine(task, user.id) || (task.creatorId === user.id && SETTINGS[type] !== 'deviceNewTask');
  if (!concernsUser) return null;
  return {
    id: task.id,
    title: task.title,
    body: t(`notices.${type}`, { name: firstName(actorName), text }),
    path: `/tasks/${task.id}`,
  };
}

/** Nobody hears of their own doing, and a day away makes one notice rather than a flood. */
export function noticesFor(tasks: Task[], user: User, t: TFunction): Notice[] {
  const notices = tasks.flatMap(task => noticeFor(task, user, t) ?? []);
  if (notices.length <= MOST_AT_ONCE) return notices;
  const body = notices
    .slice(0, MOST_AT_ONCE)
    .map(({ title }) => title)
    .join(' · ');
  return [
    {
      id: 'summary',
      title: t('notices.summary', { count: notices.length }),
      body,
      path: '/needs-you',
    },
  ];
}
