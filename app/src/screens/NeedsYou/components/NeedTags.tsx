import { isSnoozed } from '@overto/domain/tasks/mark';
import { isOverdue, isSilent } from '@overto/domain/tasks/quiet';
import { isHandedOff, type Task } from '@overto/domain/tasks/task';
import { daysBetween, localDay } from '@overto/domain/time/days';
import { DAY } from '@overto/domain/time/durations';
import { compact } from 'es-toolkit';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Layout/Layout';
import { Tag } from '../../../components/Tag/Tag';
import { useSession } from '../../../hooks/useSession';
import { useNow } from '../../../hooks/useSurroundings';
import { useMark } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../theme/tokens';

/** How late and how quiet a hand-off is, and when it was last chased. */
export function NeedTags({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const now = useNow();
  const { id } = useSession().account;
  const mark = useMark(task.id);
  const isTheirs = isHandedOff(task, id);
  const today = localDay(now);

  const tags = compact<ComponentProps<typeof Tag> | false | null | undefined>([
    task.status === 'Done' && { tone: 'done', label: t('common.status.Done') },
    isTheirs &&
      isOverdue(task, now) && {
        tone: 'late',
        label: t('needs.late', { count: Math.max(daysBetween(task.due?.day ?? today, today), 0) }),
      },
    isTheirs &&
      isSilent(task, now) && {
        tone: 'quiet',
        label: t('needs.silent', { count: Math.floor((now - task.lastEventAt) / DAY) }),
      },
    isTheirs &&
      task.chasedAt !== null && {
        tone: 'plain',
        label: t('needs.chased', { ago: words.ago(task.chasedAt) }),
      },
    isSnoozed(task, mark, id, now) &&
      mark?.snooze && {
        tone: 'plain',
        label: t('needs.snoozedUntil', { when: words.day(localDay(mark.snooze.hiddenUntil)) }),
      },
  ]);
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="snug" style={{ paddingTop: SPACE.xs }}>
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
