import { groupByPerson } from '@overto/domain/tasks/lists';
import type { Task } from '@overto/domain/tasks/task';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Layout/Layout';
import { PeopleChips } from '../../../components/TaskList/PeopleChips';
import { useSession } from '../../../hooks/useSession';
import { useNow } from '../../../hooks/useSurroundings';

/** Everyone's load at a glance, above a long list that is grouped by person. */
export function Everyone({ tasks }: { tasks: Task[] }): ReactElement {
  const navigation = useNavigation();
  const { account } = useSession();
  const others = groupByPerson(tasks, account.id, useNow()).filter(({ id }) => id !== account.id);
  return (
    <Row wrap gap="snug">
      <PeopleChips
        groups={others}
        onPress={personId => navigation.navigate('Person', { personId })}
      />
    </Row>
  );
}
