import { deleteAccount } from '@overto/domain/accounts/deletion';
import { assembleExport, exportData } from '@overto/domain/accounts/exportData';
import { localDay } from '@overto/domain/time/days';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '../services/toast';
import { useCaller } from './useCall';
import { usePorts } from './usePorts';
import { useSession } from './useSession';

export function useExport(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const call = useCaller();
  const { now, sharing } = usePorts();
  return useMutation({
    async mutationFn() {
      const json = await assembleExport(request => call(exportData, request), now());
      await sharing.saveJson(`overto-${localDay(now())}.json`, json);
    },
    onSuccess: () => toast(t('settings.export.done')),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const call = useCaller();
  const { signOut } = useSession();
  return useMutation({
    async mutationFn() {
      await call(deleteAccount, {});
      await signOut();
      toast(t('settings.delete.done'));
    },
  });
}
