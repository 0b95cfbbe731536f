import { isOverdue } from '@overto/domain/tasks/quiet';
import { isActive, type Task } from '@overto/domain/tasks/task';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useSurroundings';
import { RADIUS } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  leading: ReactNode;
  title: string;
  detail: string;
  tasks: Task[];
  /** A small picture opposite the counts. */
  glance: ReactNode;
  onPress(): void;
}

/** Leads to a group or a kid, and says how many of their tasks are to do and late. */
export function TallyCard({ leading, title, detail, tasks, glance, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const late = tasks.filter(task => isOverdue(task, now)).length;
  return (
    <Touchable onPress={onPress} style={{ borderRadius: RADIUS.card }}>
      <Card gap="m">
        <Row gap="m">
          {leading}
          <Column fill gap="hair">
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" ink="muted">
              {detail}
            </Text>
          </Column>
          <Icon of={ChevronRight} ink="muted" />
        </Row>
        <Row wrap style={{ justifyContent: 'space-between' }}>
          {glance}
          <Row gap="snug">
            <Tag tone="plain" label={t('groups.toDo', { count: tasks.filter(isActive).length })} />
            {late > 0 && <Tag tone="late" label={t('lists.late', { count: late })} />}
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}
