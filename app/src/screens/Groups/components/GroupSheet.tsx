import { changeGroup } from '@overto/domain/groups/changeGroup';
import { isLeader, type Group } from '@overto/domain/groups/group';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmBody } from '../../../components/Sheet/Confirm';
import { StepsSheet, type Step } from '../../../components/Sheet/StepsSheet';
import { useChange } from '../../../hooks/useChange';
import { useGoToArea } from '../../../hooks/useGoToArea';
import { useMe } from '../../../hooks/useView';
import { useParting } from '../useParting';
import { EditGroup } from './EditGroup';

export function GroupSheet({ group, onClose }: { group: Group; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const goToArea = useGoToArea();
  const parting = useParting(group, me.id);
  const { send, ...progress } = useChange(changeGroup);
  const { id: groupId, name } = group;
  const iLead = isLeader(group, me.id);

  const ending = (type: 'leave' | 'delete', consequences: string[] = []): Omit<Step, 'icon'> => ({
    id: type,
    label: t(`groups.${type}.action`),
    title: t(`groups.${type}.title`, { name }),
    body: (
      <ConfirmBody
        {...progress}
        body={[t(`groups.${type}.body`), ...consequences].join(' ')}
        confirmLabel={t(`groups.${type}.action`)}
        onConfirm={() => send({ type, groupId }, () => goToArea('Groups'))}
        onClose={onClose}
      />
    ),
  });
  const steps = [
    iLead && {
      id: 'edit',
      icon: Pencil,
      label: t('groups.edit'),
      title: t('groups.edit'),
      body: <EditGroup group={group} onSaved={onClose} />,
    },
    { ...ending('leave', parting), icon: LogOut },
    iLead && { ...ending('delete'), icon: Trash, danger: true },
  ];
  return <StepsSheet title={name} steps={steps} onClose={onClose} />;
}
