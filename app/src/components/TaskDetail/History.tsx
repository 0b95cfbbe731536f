import type { TaskEvent } from '@overto/domain/tasks/event';
import { idsOnTask, type Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useRoom } from '../../hooks/useSurroundings';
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
  const { isNarrow } = useRoom();
  const [who, what] = describeEvent(event, idsOnTask(task, useSession().account.id), t, useWords());
  return (
    <Row top gap="m">
      <View style={styles.eventIcon}>
        <Icon of={EVENT_ICONS[event.type]} ink="muted" size={17} />
      </View>
      <Column fill gap="xs">
        <Row top>
          <Column fill gap="none">
            <Text>
              <Text bold>{who}</Text> {what}
            </Text>
            {isNarrow && <Moment of={event} />}
          </Column>
          {!isNarrow && <Moment of={event} />}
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

/** How many entries that were read before stay in sight above the news. */
const CONTEXT = 2;

interface Props {
  task: Task;
  events: TaskEvent[];
  /** A long history is folded up to this revision, so that the news needs no scrolling. */
  readRev: number;
  read(text: string): string;
}

export function History({ task, events, readRev, read }: Props): ReactElement {
  const old = events.filter(({ rev }) => rev <= readRev).length - CONTEXT;
  return (
    <Card gap="m" testID="history">
      <Latest items={events} folded={old > 1 ? old : 0}>
        {event => (
          <Entry key={event.id} task={task} event={event} text={event.text && read(event.text)} />
        )}
      </Latest>
    </Card>
  );
}
