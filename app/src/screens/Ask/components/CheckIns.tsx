import { LIMITS } from '@overto/domain/limits';
import { hasGoneQuiet } from '@overto/domain/tasks/quiet';
import { assigneeIdOf, isHandedOff } from '@overto/domain/tasks/task';
import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Row } from '../../../components/Layout/Layout';
import { useNow } from '../../../hooks/useSurroundings';
import { useMe, useView } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import { useStyles } from '../Ask.styles';

const MOST_UNASKED = 3;

interface Props {
  taskIds: string[];
  /** Otherwise a check-in is offered only when all of the hand-offs have gone quiet. */
  wasAskedFor: boolean;
}

/** A button for each person among some tasks, which opens a check-in about theirs. */
export function CheckIns({ taskIds, wasAskedFor }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow();
  const known = useView(view => view.tasks);
  const tasks = taskIds.flatMap(id => known.get(id) ?? []);
  const due = tasks.filter(task => wasAskedFor || hasGoneQuiet(task, me.id, now));
  const handedOff = tasks.filter(task => isHandedOff(task, me.id));
  if (due.length === 0 || due.length < handedOff.length) return null;

  const shares = Object.values(groupBy(due, assigneeIdOf)).map(share =>
    share.slice(0, LIMITS.commandsPerCall),
  );
  const isOne = shares.length === 1;
  return (
    <Row wrap gap="snug" style={styles.actions}>
      {shares.slice(0, wasAskedFor ? undefined : MOST_UNASKED).map(
        ([first, ...others]) =>
          first && (
            <Button
              key={first.id}
              kind={isOne ? 'primary' : 'secondary'}
              icon={Sparkles}
              label={t(isOne ? 'ask.checkIn' : 'ask.checkInWith', {
                name: words.firstName(first.assigneeName),
              })}
              onPress={() =>
                navigation.navigate('CheckIn', {
                  taskId: first.id,
                  also: others.map(({ id }) => id).join() || undefined,
                })
              }
            />
          ),
      )}
    </Row>
  );
}
