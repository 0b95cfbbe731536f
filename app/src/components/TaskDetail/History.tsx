import type { TaskEvent } from '@overto/domain/tasks/event';
import { idsOnTask, type Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { describeEvent, EVENT_ICONS } from '../TaskRow/eventWords';
import { Text } from '../Text/Text';
import { Latest } from './Latest';
import { Moment } from './Moment';
import { useStyles } from './TaskDetail.styles';

function Entry({
  task,
  event,
  text,
}: {
  task: Task;
  event: TaskEvent;
  text?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [who, what] = describeEvent(event, idsOnTask(task, useSession().account.id), t, useWords());
  return (
    <Row top gap="m">
      <View style={styles.eventIcon}>
        <Icon of={EVENT_ICONS[event.type]} ink="muted" size={17} />
      </View>
      <Column fill gap="xs">
        <Row top>
          <Column fill>
            <Text>
              <Text bold>{who}</Text> {what}
            </Text>
          </Column>
          <Moment of={event} />
        </Row>
        {text ? (
          <Text selectable style={styles.note}>
            {text}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export function History({
  task,
  events,
  read,
}: {
  task: Task;
  events: TaskEvent[];
  read(text: string): string;
}): ReactElement {
  return (
    <Card gap="m" testID="history">
      <Latest items={events}>
        {event => (
          <Entry key={event.id} task={task} event={event} text={event.text && read(event.text)} />
        )}
      </Latest>
    </Card>
  );
}
