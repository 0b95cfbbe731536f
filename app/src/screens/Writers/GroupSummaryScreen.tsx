import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../routes';
import { ReportScreen } from './components/ReportScreen';

export function GroupSummaryScreen({ route }: ScreenProps<'GroupSummary'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  return <ReportScreen title={t('writers.summary')} request={{ kind: 'summary', groupId }} />;
}
