import { progressOf, type Step } from '@overto/domain/tasks/progress';
import type { Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoom } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { EVENT_ICONS } from '../TaskRow/eventWords';
import { Text } from '../Text/Text';
import { useStyles } from './TaskDetail.styles';

/** Sent, Opened, Working, Done, each with its time. In large text they run down the card. */
export function Progress({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const { isCramped } = useRoom();
  const isQueued = useView(view =>
    view.queuedEvents.some(
      event => event.taskId === task.id && event.to && view.pending.has(event.id),
    ),
  );
  const steps = progressOf(task, isQueued);
  const furthest = steps.findLastIndex(({ at }) => at !== null);

  function railTo(index: number): ReactElement | null {
    const look = index <= furthest ? styles.travelled : styles.ahead;
    const isBetween = index > 0 && index < steps.length;
    return isCramped ? null : <View style={[styles.rail, isBetween && look]} />;
  }

  function draw({ name, at }: Step, index: number): ReactElement {
    const isReached = index <= furthest;
    const icon = EVENT_ICONS[index === furthest && name === 'working' ? 'started' : 'done'];
    return (
      <View key={name} role="listitem" style={isCramped ? styles.stepInLine : styles.step}>
        <Row gap="none" style={!isCramped && styles.track}>
          {railTo(index)}
          <View style={[styles.stop, isReached && styles.reached]}>
            {isReached && <Icon of={icon} ink="onAccent" size={15} />}
          </View>
          {railTo(index + 1)}
        </Row>
        <Text variant="meta" bold centred={!isCramped} ink={isReached ? 'text' : 'muted'}>
          {t(`task.steps.${name}`)}
        </Text>
        {at !== null && (
          <Text variant="meta" centred ink="muted">
            {words.briefMoment(at)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card
      role="list"
      aria-label={t('task.progress')}
      gap={isCramped ? 'xs' : 'none'}
      style={!isCramped && styles.progress}
    >
      {steps.map(draw)}
    </Card>
  );
}
