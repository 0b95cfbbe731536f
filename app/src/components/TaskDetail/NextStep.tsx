import { hasGoneQuiet } from '@overto/domain/tasks/quiet';
import { isActive, isHandedOff, isMine, type Task } from '@overto/domain/tasks/task';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeliveryError } from '../../hooks/useDeliveryError';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { ACTION_ICONS } from '../TaskActions/actionIcons';
import { describeQuiet, describeRequest } from '../TaskActions/describeNeed';
import { TaskButtons } from '../TaskActions/TaskButtons';
import { Text } from '../Text/Text';
import { useStyles } from './TaskDetail.styles';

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
      {body ? <Text ink={tone}>{body}</Text> : null}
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
  if (task.delivery?.state === 'unsent') {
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
  const steps = useTaskActions(task, ['start', 'done']);
  const { request } = task;
  const name = words.firstName(task.creatorName);
  return (
    <Column gap="xs">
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
      <Row gap="row">
        {steps.map(({ name: step, label, onPress }, index) => (
          <Button
            key={step}
            main
            kind={index === 0 ? 'primary' : 'secondary'}
            icon={ACTION_ICONS[step]}
            label={label}
            style={styles.half}
            onPress={onPress}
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
