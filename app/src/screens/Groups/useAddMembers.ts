import { changeGroup, type GroupChange } from '@overto/domain/groups/changeGroup';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../hooks/useChange';
import { toast } from '../../services/toast';

interface AddMembers {
  busy: boolean;
  error: string | undefined;
  add(change: GroupChange & { type: 'create' | 'add' }): void;
}

/** Adds people to a group, new or old, and says who couldn't be added and why. */
export function useAddMembers(): AddMembers {
  const { t } = useTranslation();
  const { send, ...progress } = useChange(changeGroup);
  return {
    ...progress,
    add: change =>
      send(change, ({ leftOut }) => {
        const excuses = leftOut.map(({ name, reason }) => t(`groups.leftOut.${reason}`, { name }));
        if (excuses.length > 0) toast(excuses.join(' '));
      }),
  };
}
