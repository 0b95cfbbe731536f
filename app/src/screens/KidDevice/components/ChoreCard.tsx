import { isOnTime } from '@overto/domain/kids/stamp';
import { isOverdue } from '@overto/domain/tasks/quiet';
import type { Task } from '@overto/domain/tasks/task';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Column } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { useSubmit } from '../../../hooks/useSession';
import { useNow } from '../../../hooks/useSurroundings';
import { useWords } from '../../../hooks/useWords';
import { Praise } from './Praise';

export const ChoreCard = memo(function ChoreCard({ chore }: { chore: Task }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const submit = useSubmit();
  const { id: taskId, title, details, due, dueAt, closedAt } = chore;
  const [wasToDo] = useState(closedAt === null);
  const isLate = isOverdue(chore, useNow());
  const isStamped = closedAt !== null && isOnTime(closedAt, dueAt);
  const ink = closedAt === null ? 'muted' : 'done';

  return (
    <Card gap="m" tone={closedAt === null ? undefined : 'done'}>
      <Column gap="hair">
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {due && (
          <Text bold ink={isLate ? 'quiet' : ink}>
            {t(isLate ? 'dates.wasDue' : 'dates.due', { when: words.due(due) })}
          </Text>
        )}
        {details !== '' && <Text ink={ink}>{details}</Text>}
      </Column>
      {closedAt === null ? (
        <Button
          main
          decisive
          icon={Check}
          label={t('kids.page.done')}
          aria-label={t('kids.page.doneWith', { title })}
          onPress={() => submit({ type: 'done', taskId })}
        />
      ) : (
        <Praise
          icon={isStamped ? Star : Check}
          text={t(isStamped ? 'kids.page.stamped' : 'kids.page.finished')}
          ink="done"
          isNew={wasToDo}
        />
      )}
    </Card>
  );
});
