import { hasArrived } from '@overto/domain/tasks/arrival';
import { isSelfAssigned, type Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { EVENT_ICONS } from '../TaskRow/eventWords';
import { Text } from '../Text/Text';
import { useStyles } from './TaskDetail.styles';

type Step = [
  'added' | 'sent' | 'notSent' | 'shared' | 'opened' | 'working' | 'done',
  at: number | null,
];

function firstStep(task: Task, isQueued: boolean): Step {
  if (isQueued || !hasArrived(task)) return ['notSent', null];
  return [task.delivery?.state === 'shared' ? 'shared' : 'sent', task.assignedAt];
}

function stepsOf(task: Task, isQueued: boolean): Step[] {
  const added: Step = ['added', task.assignedAt];
  const working: Step = ['working', task.startedAt];
  const done: Step = ['done', task.status === 'Done' ? task.closedAt : null];
  if (task.isChore) return [added, done];
  return isSelfAssigned(task)
    ? [added, working, done]
    : [firstStep(task, isQueued), ['opened', task.openedAt], working, done];
}

/** Sent, Opened, Working, Done, each with its time. */
export function Progress({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const isQueued = useView(view =>
    view.queuedEvents.some(
      event => event.taskId === task.id && event.to && view.pending.has(event.id),
    ),
  );
  const steps = stepsOf(task, isQueued);
  const furthest = steps.findLastIndex(([, at]) => at !== null);

  return (
    <Card style={styles.progress}>
      <Row top gap="none" role="list" aria-label={t('task.progress')}>
        {steps.map(([name, at], index) => (
          <Column key={name} fill gap="hair" role="listitem">
            <Row gap="none" style={styles.track}>
              <View
                style={[
                  styles.rail,
                  index > 0 && (index <= furthest ? styles.travelled : styles.ahead),
                ]}
              />
              <View style={[styles.stop, index <= furthest && styles.reached]}>
                {index <= furthest && (
                  <Icon
                    of={
                      index === furthest && name === 'working'
                        ? EVENT_ICONS.started
                        : EVENT_ICONS.done
                    }
                    ink="onAccent"
                    size={15}
                  />
                )}
              </View>
              <View
                style={[
                  styles.rail,
                  index < steps.length - 1 && (index < furthest ? styles.travelled : styles.ahead),
                ]}
              />
            </Row>
            <Text variant="meta" bold centred ink={index <= furthest ? 'text' : 'muted'}>
              {t(`task.steps.${name}`)}
            </Text>
            {at !== null && (
              <Text variant="meta" centred ink="muted">
                {words.briefMoment(at)}
              </Text>
            )}
          </Column>
        ))}
      </Row>
    </Card>
  );
}
