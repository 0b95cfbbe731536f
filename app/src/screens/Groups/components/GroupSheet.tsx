import { changeGroup } from '@overto/domain/groups/changeGroup';
import { isLeader, type Group } from '@overto/domain/groups/group';
import { noop } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmBody } from '../../../components/Sheet/Confirm';
import { Menu } from '../../../components/Sheet/Menu';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useChange } from '../../../hooks/useChange';
import { useGoToArea } from '../../../hooks/useGoToArea';
import { useMe } from '../../../hooks/useView';
import { useParting } from '../useParting';
import { EditGroup } from './EditGroup';

const ICONS = { edit: Pencil, leave: LogOut, delete: Trash };

type Step = keyof typeof ICONS;

/** A group's menu, and what each of its items asks next. */
export function GroupSheet({ group, onClose }: { group: Group; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const goToArea = useGoToArea();
  const parting = useParting(group, me.id);
  const { send, ...progress } = useChange(changeGroup);
  const [step, setStep] = useState<Step | null>(null);
  const { id: groupId, name } = group;

  const offered: Step[] = isLeader(group, me.id) ? ['edit', 'leave', 'delete'] : ['leave'];
  const items = offered.map(next => ({
    label: t(`groups.${next}.action`),
    icon: ICONS[next],
    danger: next === 'delete',
    onPress: () => setStep(next),
  }));

  return (
    <Sheet title={step ? t(`groups.${step}.title`, { name }) : name} onClose={onClose}>
      {step === null && <Menu items={items} onClose={noop} />}
      {step === 'edit' && <EditGroup group={group} onSaved={onClose} />}
      {(step === 'leave' || step === 'delete') && (
        <ConfirmBody
          {...progress}
          body={[t(`groups.${step}.body`), ...(step === 'leave' ? parting : [])].join(' ')}
          confirmLabel={t(`groups.${step}.action`)}
          onConfirm={() => send({ type: step, groupId }, () => goToArea('Groups'))}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
