import { unreadNote, type Need } from '@overto/domain/tasks/needsYou';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeQuiet, describeRequest } from '../../../components/TaskActions/describeNeed';
import { LatestNews } from '../../../components/TaskRow/LatestNews';
import { TaskByline } from '../../../components/TaskRow/TaskByline';
import { Text } from '../../../components/Text/Text';
import { useWords } from '../../../hooks/useWords';

function Said({ summary, quote }: { summary: string; quote?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="meta" ink="muted">
        {summary}
      </Text>
      {quote ? (
        <Text variant="meta" numberOfLines={4}>
          {t('common.quote', { text: quote })}
        </Text>
      ) : null}
    </>
  );
}

export function Why({ task, reason }: Need): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  switch (reason) {
    case 'request':
      return (
        <Said
          summary={describeRequest(task, t, words)}
          quote={task.request?.kind === 'time' ? task.request.text : undefined}
        />
      );
    case 'note':
      return (
        <Said
          summary={t('needs.wrote', { name: words.firstName(task.assigneeName) })}
          quote={unreadNote(task, undefined)?.text}
        />
      );
    case 'handedBack':
      return (
        <Said
          summary={t('needs.handedBack', { name: words.firstName(task.lastEvent.actorName) })}
          quote={task.lastEvent.text}
        />
      );
    case 'abandoned':
      return <Said summary={t('needs.abandoned')} />;
    case 'quiet':
      return <Said summary={describeQuiet(task, t, words)} />;
    default:
      return (
        <>
          <TaskByline task={task} />
          <LatestNews task={task} />
        </>
      );
  }
}
