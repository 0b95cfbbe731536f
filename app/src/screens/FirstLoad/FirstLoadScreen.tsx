import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Wordmark } from '../../components/Brand/Wordmark';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { Centre } from '../../components/Layout/Layout';
import { useIsOnline } from '../../hooks/useSurroundings';
import { useTaskLookup } from '../../hooks/useTaskLookup';

/** Shown after signing in on a device that has nothing of the account yet. */
export function FirstLoadScreen({ taskId = '' }: { taskId?: string }): ReactElement {
  const { t } = useTranslation();
  // The task that an email opens then arrives with the account, and ahead of all the others.
  useTaskLookup(taskId);
  return (
    <Centre role="main">
      <Wordmark />
      {useIsOnline() ? (
        <Loading />
      ) : (
        <EmptyState
          icon={CloudOff}
          title={t('sync.firstLoad.title')}
          body={t('sync.firstLoad.body')}
        />
      )}
    </Centre>
  );
}
