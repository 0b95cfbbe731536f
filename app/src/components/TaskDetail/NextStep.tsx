import { holdUpOf } from '@overto/domain/tasks/arrival';
import { hasGoneQuiet } from '@overto/domain/tasks/quiet';
import { isActive, isHandedOff, isMine, type Task } from '@overto/domain/tasks/task';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAct } from '../../hooks/useAct';
import { useDeliveryError } from '../../hooks/useDeliveryError';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { ACTION_ICONS } from '../TaskActions/actionIcons';
import { describeQuiet, describeRequest } from '../TaskActions/describeNeed';
import { TaskButtons } from '../TaskActions/TaskButtons';
import { Text } from '../Text/Text';
import { useStyles } from './TaskDetail.styles';

const STEPS = { Open: ['start', 'done'], Working: ['done'], Done: [], Cancelled: [] } as const;

function Callout({
  tone,
  title,
  body,
  children,
}: PropsWithChildren<{ tone: 'quiet' | 'late'; title: string; body?: string }>): ReactElement {
  return (
    <Card tone={tone} gap="s">
      <Text variant="row" ink={tone}>
        {title}
      </Text>
      {body ? (
        <Text ink={tone} numberOfLines={6}>
          {body}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

function ForCreator({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const now = useNow();
  const deliveryError = useDeliveryError(task);
  const { request } = task;

  if (request) {
    const reason =
      request.kind === 'time' && request.text
        ? t('common.quote', { text: request.text })
        : undefined;
    return (
      <Callout tone="quiet" title={describeRequest(task, t, words)} body={reason}>
        <TaskButtons task={task} names={['accept', 'decline']} />
      </Callout>
    );
  }
  if (!isActive(task)) return <TaskButtons quiet task={task} names={['reopen']} />;
  if (deliveryError) {
    return (
      <Callout tone="late" title={t('task.undelivered')} body={deliveryError}>
        <TaskButtons task={task} names={['resend', 'reassign']} />
      </Callout>
    );
  }
  if (holdUpOf(task) === 'unsent') {
    return (
      <Callout tone="quiet" title={t('task.unsent')}>
        <TaskButtons task={task} names={['text']} />
      </Callout>
    );
  }
  if (task.assigneeName === null) {
    return (
      <Callout tone="quiet" title={t('needs.abandoned')}>
        <TaskButtons task={task} names={['reassign', 'takeBack']} />
      </Callout>
    );
  }
  if (hasGoneQuiet(task, task.creatorId, now)) {
    return (
      <Callout tone="quiet" title={describeQuiet(task, t, words)}>
        <TaskButtons task={task} names={['checkIn', 'due']} />
      </Callout>
    );
  }
  return <TaskButtons quiet task={task} names={['checkIn', 'edit', 'reassign']} />;
}

function ForAssignee({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const act = useAct();
  const { request } = task;
  const name = words.firstName(task.creatorName);
  return (
    <Column>
      {request && (
        <Callout
          tone="quiet"
          title={
            request.kind === 'time'
              ? t('task.asked.time', { name, when: words.due(request.due) })
              : t('task.asked.reopen', { name })
          }
        />
      )}
      <Row wrap gap="row">
        {STEPS[task.status].map((step, index) => (
          <Button
            key={step}
            decisive
            main
            kind={index === 0 ? 'primary' : 'secondary'}
            icon={ACTION_ICONS[step]}
            label={t(`actions.${step}`)}
            style={styles.half}
            onPress={() => act([task.id], { type: step })}
          />
        ))}
      </Row>
      <TaskButtons
        quiet
        task={task}
        names={['askTime', 'handBack', 'askReopen', 'reopen', 'reassign']}
      />
    </Column>
  );
}

/** What the user would most sensibly do next, above the history. */
export function NextStep({ task }: { task: Task }): ReactElement | null {
  const { id } = useSession().account;
  if (isMine(task, id)) return <ForAssignee task={task} />;
  return isHandedOff(task, id) ? <ForCreator task={task} /> : null;
}
