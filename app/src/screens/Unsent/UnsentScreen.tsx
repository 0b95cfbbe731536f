import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Row } from '../../components/Layout/Layout';
import { ErrorMessage } from '../../components/Message/Message';
import { Screen } from '../../components/Screen/Screen';
import { TaskCitation } from '../../components/TaskRow/TaskCitation';
import { Text } from '../../components/Text/Text';
import { usePorts } from '../../hooks/usePorts';
import { useSession } from '../../hooks/useSession';
import { useUnsent } from '../../hooks/useUnsent';
import { useTask } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { typedTextOf, type Entry } from '../../repositories/outbox';
import { toast } from '../../services/toast';

function UnsentChange({ entry: { change, refusal } }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { sync } = useSession();
  const { sharing } = usePorts();
  const task = useTask('taskId' in change ? change.taskId : '');
  const text = typedTextOf(change);
  return (
    <Card>
      <ErrorMessage text={refusal ? words.refusal(refusal) : t('sync.unsent.stuck')} />
      {task && <TaskCitation id={task.id} title={task.title} />}
      {text !== '' && <Text selectable>{text}</Text>}
      <Row wrap>
        {text !== '' && (
          <Button
            icon={Copy}
            label={t('common.copy')}
            onPress={() => sharing.copy(text).then(() => toast(t('common.copied')))}
          />
        )}
        <Button
          kind="secondary"
          label={t('sync.unsent.discard')}
          onPress={() => sync.replica.discard(change.id)}
        />
      </Row>
    </Card>
  );
}

/** Changes that were refused or keep failing, with whatever the user typed for them. */
export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const { troubled } = useUnsent();
  return (
    <Screen title={t('sync.unsent.title')}>
      {troubled.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('sync.unsent.emptyTitle')}
          body={t('sync.unsent.emptyBody')}
        />
      )}
      {troubled.map(entry => (
        <UnsentChange key={entry.change.id} entry={entry} />
      ))}
    </Screen>
  );
}
