import { holdUpOf } from '@overto/domain/tasks/arrival';
import { hasNewChat } from '@overto/domain/tasks/mark';
import {
  counterpartOf,
  idsOnTask,
  isActive,
  isHandedOff,
  isMine,
  type Task,
} from '@overto/domain/tasks/task';
import { upperFirst } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useRoom } from '../../hooks/useSurroundings';
import { useMark, useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { Message } from '../Message/Message';
import { describeEvent, EVENT_ICONS } from './eventWords';

export function PendingMark(): ReactElement {
  const { t } = useTranslation();
  return <Message icon={Clock} text={t('sync.pending')} />;
}

/** The one thing most worth knowing about a task, in a line. */
export function LatestNews({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { id } = useSession().account;
  const { isNarrow, isCramped } = useRoom();
  const mark = useMark(task.id);
  const { lastEvent, delivery, openedAt } = task;
  if (useView(view => view.pending.has(task.id))) return <PendingMark />;

  const lines = isCramped ? 2 : 1;
  const stage = (name: 'sent' | 'shared' | 'opened', at = lastEvent.at): ReactElement => (
    <Message
      icon={name === 'opened' ? Eye : EVENT_ICONS.created}
      lines={lines}
      text={t(`lists.${name}`, { ago: words.ago(at) })}
    />
  );

  const isAwaited = isHandedOff(task, id) && isActive(task);
  if (isAwaited) {
    if (holdUpOf(task) === 'failed')
      return <Message bold icon={TriangleAlert} ink="error" text={t('task.undelivered')} />;
    if (holdUpOf(task) === 'unsent')
      return <Message bold icon={EVENT_ICONS.created} ink="quiet" text={t('task.unsent')} />;
  }
  if (hasNewChat(task, mark, id))
    return (
      <Message bold icon={MessagesSquare} ink="accent" lines={lines} text={t('groups.newChat')} />
    );
  if (isAwaited) {
    if (openedAt !== null && openedAt > lastEvent.at) return stage('opened', openedAt);
    if (lastEvent.rev === task.assignedRev)
      return stage(delivery?.state === 'shared' ? 'shared' : 'sent');
  }
  if (isMine(task, id) && lastEvent.to && lastEvent.actorId !== id) return stage('sent');

  const [who, deed] = describeEvent(lastEvent, idsOnTask(task, id), t, words);
  const isNamedAbove = lastEvent.actorId !== id && lastEvent.actorId === counterpartOf(task, id).id;
  const what =
    lastEvent.type === 'note'
      ? t('common.quote', { text: lastEvent.text })
      : upperFirst(isNamedAbove ? deed : `${who} ${deed}`);
  return (
    <Message
      icon={EVENT_ICONS[lastEvent.type]}
      lines={lines}
      text={what}
      after={isNarrow ? undefined : words.ago(lastEvent.at)}
    />
  );
}
