import { hasNewChat } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import { passagesOf } from '@overto/domain/translation/passage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useChat, useHistory } from '../../hooks/useHistory';
import { PaneContext } from '../../hooks/useOpenTask';
import { useReading } from '../../hooks/useReading';
import { useSession } from '../../hooks/useSession';
import { useShowSheet } from '../../hooks/useSheet';
import { useTranslations } from '../../hooks/useTranslations';
import { useMark, useView } from '../../hooks/useView';
import { IconButton } from '../Button/IconButton';
import { Choices } from '../Chip/Choices';
import { TaskComposer } from '../Composer/TaskComposer';
import { Screen } from '../Screen/Screen';
import { Eyebrow } from '../Section/Section';
import { Text } from '../Text/Text';
import { Chat } from './Chat';
import { Details } from './Details';
import { History } from './History';
import { NextStep } from './NextStep';
import { Parties } from './Parties';
import { Progress } from './Progress';
import { TranslationToggle } from './TranslationToggle';
import { WithTask } from './WithTask';

const LONG_TITLE = 60;

function Detail({ task, onClose }: { task: Task; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const scroll = useRef<ScrollView>(null);
  const events = useHistory(task);
  const messages = useChat(task);
  const translation = useTranslations(task.id, [...passagesOf(task), ...events, ...messages]);
  const [opensOnChat] = useState(hasNewChat(task, useMark(task.id), useSession().account.id));
  const [chosen, setChosen] = useState<'note' | 'chat'>(opensOnChat ? 'chat' : 'note');
  const thread = task.groupId === null ? 'note' : chosen;
  const readRev = useReading(task);
  const showLatest = (): void => void requestAnimationFrame(() => scroll.current?.scrollToEnd());
  const hasChatToShow = opensOnChat && messages.length > 0;
  useEffect(() => {
    if (hasChatToShow) showLatest();
  }, [hasChatToShow]);

  return (
    <Screen
      hideTitle
      title={task.title}
      exit={use(PaneContext) ? 'close' : 'back'}
      onExit={onClose}
      scrollRef={scroll}
      action={
        <IconButton
          icon={Ellipsis}
          label={t('task.moreActions')}
          onPress={() => showSheet({ kind: 'menu', taskId: task.id })}
        />
      }
      footer={<TaskComposer key={thread} taskId={task.id} type={thread} onSent={showLatest} />}
    >
      <Text selectable variant={task.title.length > LONG_TITLE ? 'section' : 'title'} heading={1}>
        {translation.read(task.title)}
      </Text>
      <Parties task={task} />
      {task.details !== '' && <Details text={translation.read(task.details)} />}
      <TranslationToggle view={translation} />
      <Progress task={task} />
      <NextStep task={task} />
      {task.groupId === null ? (
        <Eyebrow>{t('task.history')}</Eyebrow>
      ) : (
        <Choices
          hideLabel
          label={t('task.threads')}
          value={thread}
          options={[
            { value: 'note', label: t('task.history') },
            { value: 'chat', label: t('task.chat', { count: messages.length }) },
          ]}
          onChange={setChosen}
        />
      )}
      {thread === 'note' ? (
        <History task={task} events={events} readRev={readRev} read={translation.read} />
      ) : (
        <Chat messages={messages} read={translation.read} />
      )}
    </Screen>
  );
}

export function TaskDetail({ taskId, onClose }: { taskId: string; onClose(): void }): ReactElement {
  // After the user's own delete or hand-back there is nothing left to look at.
  const wasLetGo = useView(({ outbox }) =>
    outbox.some(
      ({ change, refusal }) =>
        !refusal &&
        (change.type === 'delete' || change.type === 'handBack') &&
        change.taskId === taskId,
    ),
  );
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (wasLetGo) close();
  }, [wasLetGo]);
  return (
    <WithTask taskId={taskId} onExit={onClose}>
      {task => <Detail task={task} onClose={onClose} />}
    </WithTask>
  );
}
