import { addDays, type Day } from '@overto/domain/time/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Choices } from '../../../components/Chip/Choices';
import { DayField } from '../../../components/DateFields/DateFields';
import { Column } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { useToday } from '../../../hooks/useSurroundings';

export interface Period {
  from: Day;
  to: Day;
}

const DAYS_BACK = { month: 30, quarter: 90, year: 365 };

const SPANS = ['month', 'quarter', 'year', 'custom'] as const;

type Span = (typeof SPANS)[number];

export function lastPeriod(today: Day, span: keyof typeof DAYS_BACK = 'quarter'): Period {
  return { from: addDays(today, -DAYS_BACK[span]), to: today };
}

interface Props {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodCard({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [span, setSpan] = useState<Span>('quarter');

  function choose(next: Span): void {
    setSpan(next);
    if (next !== 'custom') onChange(lastPeriod(today, next));
  }

  return (
    <Card title={t('writers.review.period')}>
      <Choices
        hideLabel
        label={t('writers.review.period')}
        options={SPANS.map(value => ({ value, label: t(`writers.review.spans.${value}`) }))}
        value={span}
        onChange={choose}
      />
      {span === 'custom' && (
        <Column>
          {(['from', 'to'] as const).map(end => (
            <Column key={end} gap="snug">
              <Text aria-hidden variant="label">
                {t(`writers.review.${end}`)}
              </Text>
              <DayField
                label={t(`writers.review.${end}`)}
                value={period[end]}
                onChange={day => onChange({ ...period, [end]: day })}
              />
            </Column>
          ))}
        </Column>
      )}
    </Card>
  );
}
