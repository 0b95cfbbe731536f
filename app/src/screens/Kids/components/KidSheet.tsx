import { changeKid } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import { noop } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmBody } from '../../../components/Sheet/Confirm';
import { Menu } from '../../../components/Sheet/Menu';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useChange } from '../../../hooks/useChange';
import { useGoToArea } from '../../../hooks/useGoToArea';
import { KidNameForm } from './KidNameForm';

const ICONS = { rename: Pencil, unpair: Unlink, remove: Trash };

type Step = keyof typeof ICONS;

/** A kid's menu, and what each of its items asks next. */
export function KidSheet({ kid, onClose }: { kid: Kid; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const goToArea = useGoToArea();
  const { send, ...progress } = useChange(changeKid);
  const [step, setStep] = useState<Step | null>(null);
  const { id: kidId, name } = kid;

  const offered: Step[] = kid.deviceId ? ['rename', 'unpair', 'remove'] : ['rename', 'remove'];
  const items = offered.map(next => ({
    label: t(`kids.${next}.action`),
    icon: ICONS[next],
    danger: next === 'remove',
    onPress: () => setStep(next),
  }));

  return (
    <Sheet title={step ? t(`kids.${step}.title`, { name }) : name} onClose={onClose}>
      {step === null && <Menu items={items} onClose={noop} />}
      {step === 'rename' && (
        <KidNameForm
          {...progress}
          name={name}
          saveLabel={t('common.save')}
          onSave={newName => send({ type: step, kidId, name: newName }, onClose)}
        />
      )}
      {(step === 'unpair' || step === 'remove') && (
        <ConfirmBody
          {...progress}
          body={t(`kids.${step}.body`, { name })}
          confirmLabel={t(`kids.${step}.action`)}
          onConfirm={() =>
            send({ type: step, kidId }, step === 'remove' ? () => goToArea('Kids') : onClose)
          }
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
