import { counterpartOf, isSelfAssigned, type Task } from '@overto/domain/tasks/task';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useView } from '../../hooks/useView';
import { Avatar } from '../Avatar/Avatar';
import { Column, Row } from '../Layout/Layout';
import { Message } from '../Message/Message';
import { StatusTag } from '../Tag/Tag';
import { PendingMark } from '../TaskRow/LatestNews';
import { TaskByline } from '../TaskRow/TaskByline';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './TaskDetail.styles';

/** Who the task is with, when it is due, and its status. */
export function Parties({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const other = counterpartOf(task, useSession().account.id);
  const isPending = useView(view => view.pending.has(task.id));
  const who = (
    <>
      <Avatar name={other.name} size={36} />
      <Column fill gap="none">
        <TaskByline stacked task={task} />
        {task.groupName !== null && <Message icon={Users} text={task.groupName} />}
        {isPending && <PendingMark />}
      </Column>
    </>
  );
  return (
    <Row>
      {isSelfAssigned(task) ? (
        <View style={styles.party}>{who}</View>
      ) : (
        <Touchable
          style={styles.party}
          onPress={() => navigation.navigate('Person', { personId: other.id })}
        >
          {who}
        </Touchable>
      )}
      <StatusTag status={task.status} />
    </Row>
  );
}
