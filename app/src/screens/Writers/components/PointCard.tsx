import type { Point } from '@overto/domain/writers/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { TaskCitation } from '../../../components/TaskRow/TaskCitation';
import { Text } from '../../../components/Text/Text';

const SHOWN_AT_FIRST = 5;

interface Props {
  point: Point;
  isExpanded: boolean;
  onExpand(): void;
}

export function PointCard({ point, isExpanded, onExpand }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, citations, uncited } = point;
  const shown = isExpanded ? citations : citations.slice(0, SHOWN_AT_FIRST);
  const folded = citations.length - shown.length;
  return (
    <Card gap="s">
      <Text>{text}</Text>
      {shown.map(({ taskId, title, detail }) => (
        <TaskCitation key={taskId} id={taskId} title={title} detail={detail} />
      ))}
      {folded > 0 && (
        <Button kind="quiet" label={t('writers.showMore', { count: folded })} onPress={onExpand} />
      )}
      {folded === 0 && uncited > 0 && (
        <Text variant="meta" ink="muted">
          {t('writers.andMore', { count: uncited })}
        </Text>
      )}
    </Card>
  );
}
