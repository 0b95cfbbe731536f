import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Wordmark } from '../../components/Brand/Wordmark';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { Centre } from '../../components/Layout/Layout';
import { useIsOnline } from '../../hooks/useSurroundings';

/** Shown after signing in on a device that has nothing of the account yet. */
export function FirstLoadScreen(): ReactElement {
  const { t } = useTranslation();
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
