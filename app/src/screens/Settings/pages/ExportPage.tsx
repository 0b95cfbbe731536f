import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ErrorMessage } from '../../../components/Message/Message';
import { Screen } from '../../../components/Screen/Screen';
import { useExport } from '../../../hooks/useOwnData';
import { useWords } from '../../../hooks/useWords';

export function ExportPage(): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const download = useExport();
  const footer = (
    <>
      <ErrorMessage text={words.failure(download.error)} />
      <Button
        main
        icon={Download}
        label={t(download.isPending ? 'settings.export.working' : 'settings.export.start')}
        busy={download.isPending}
        onPress={download.mutate}
      />
    </>
  );
  return (
    <Screen title={t('settings.export.title')} footer={footer}>
      <EmptyState
        icon={FileText}
        title={t('settings.export.heading')}
        body={t('settings.export.body')}
      />
    </Screen>
  );
}
