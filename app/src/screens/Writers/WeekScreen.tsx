import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportScreen } from './components/ReportScreen';

export function WeekScreen(): ReactElement {
  const { t } = useTranslation();
  return <ReportScreen title={t('writers.week')} request={{ kind: 'week' }} />;
}
