import { changeKid } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmBody } from '../../../components/Sheet/Confirm';
import { StepsSheet, type Step } from '../../../components/Sheet/StepsSheet';
import { useChange } from '../../../hooks/useChange';
import { useGoToArea } from '../../../hooks/useGoToArea';
import { useWords } from '../../../hooks/useWords';
import { KidNameForm } from './KidNameForm';
import { PairingCode } from './PairingCode';

export function KidSheet({ kid, onClose }: { kid: Kid; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const goToArea = useGoToArea();
  const { send, ...progress } = useChange(changeKid);
  const { id: kidId, name, pairedAt } = kid;

  const ending = (type: 'unpair' | 'remove', onDone: () => void): Omit<Step, 'icon'> => ({
    id: type,
    label: t(`kids.${type}.action`),
    title: t(`kids.${type}.title`, { name }),
    body: (
      <ConfirmBody
        {...progress}
        body={t(`kids.${type}.body`, { name })}
        confirmLabel={t(`kids.${type}.action`)}
        onConfirm={() => send({ type, kidId }, onDone)}
        onClose={onClose}
      />
    ),
  });
  const steps = [
    {
      id: 'rename',
      icon: Pencil,
      label: t('kids.rename'),
      title: t('kids.rename'),
      body: (
        <KidNameForm
          {...progress}
          name={name}
          saveLabel={t('common.save')}
          onSave={newName => send({ type: 'rename', kidId, name: newName }, onClose)}
        />
      ),
    },
    pairedAt !== null && {
      id: 'replace',
      icon: Smartphone,
      label: t('kids.device.replace'),
      detail: t('kids.device.paired', { ago: words.ago(pairedAt) }),
      title: t('kids.code.title', { name }),
      body: <PairingCode kid={kid} first={null} onClose={onClose} />,
    },
    pairedAt !== null && { ...ending('unpair', onClose), icon: Unlink },
    { ...ending('remove', () => goToArea('Kids')), icon: Trash, danger: true },
  ];
  return <StepsSheet title={name} steps={steps} onClose={onClose} />;
}
