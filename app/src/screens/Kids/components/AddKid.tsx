import type { ResponseOf } from '@overto/domain/api/endpoint';
import { changeKid } from '@overto/domain/kids/changeKid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useChange } from '../../../hooks/useChange';
import { useView } from '../../../hooks/useView';
import { newId } from '../../../services/newId';
import { KidNameForm } from './KidNameForm';
import { PairingCode } from './PairingCode';

/** Takes a name, then shows the new kid's code. */
export function AddKid({ onClose }: { onClose(addedKidId?: string): void }): ReactElement {
  const { t } = useTranslation();
  const { send, busy, error } = useChange(changeKid);
  const [requestId] = useState(newId);
  const [added, setAdded] = useState<ResponseOf<typeof changeKid>>();
  const kid = useView(view => view.kids.find(({ id }) => id === added?.kidId) ?? null);
  const close = (): void => onClose(kid?.id);

  return (
    <Sheet title={kid ? t('kids.code.title', { name: kid.name }) : t('kids.add')} onClose={close}>
      {kid && added?.pairing ? (
        <PairingCode kid={kid} first={added.pairing} onClose={close} />
      ) : (
        <KidNameForm
          saveLabel={t('kids.addAndPair')}
          busy={busy || added !== undefined}
          error={error}
          onSave={name => send({ type: 'add', requestId, name }, setAdded)}
        />
      )}
    </Sheet>
  );
}
