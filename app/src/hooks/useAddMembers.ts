import { changeGroup, type GroupChange } from '@overto/domain/groups/changeGroup';
import { useTranslation } from 'react-i18next';
import { toast } from '../services/toast';
import { useChange } from './useChange';

interface AddMembers {
  busy: boolean;
  error: string | undefined;
  add(change: GroupChange & { type: 'create' | 'add' }, onAdded?: () => void): void;
}

/** Adds people to a group, new or old, and says who couldn't be added and why. */
export function useAddMembers(): AddMembers {
  const { t } = useTranslation();
  const { send, ...progress } = useChange(changeGroup);
  return {
    ...progress,
    add: (change, onAdded) =>
      send(change, ({ leftOut }) => {
        onAdded?.();
        const excuses = leftOut.map(({ name, reason }) => t(`groups.leftOut.${reason}`, { name }));
        if (excuses.length > 0) toast(excuses.join(' '));
      }),
  };
}
