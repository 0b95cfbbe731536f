import { changeKid, type Pairing } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ListCard } from '../../../components/ListRow/ListCard';
import { ListRow } from '../../../components/ListRow/ListRow';
import { ErrorMessage } from '../../../components/Message/Message';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useChange } from '../../../hooks/useChange';
import { useWords } from '../../../hooks/useWords';
import { PairingCode } from './PairingCode';

export function DeviceCard({ kid }: { kid: Kid }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { send, busy, error } = useChange(changeKid);
  const [pairing, setPairing] = useState<Pairing | null>(null);
  const close = (): void => setPairing(null);
  const { id: kidId, name, pairedAt } = kid;

  return (
    <>
      <ListCard>
        <ListRow
          icon={Smartphone}
          label={t(pairedAt ? 'kids.device.paired' : 'kids.device.none')}
          detail={pairedAt ? words.moment(pairedAt) : undefined}
          trailing={
            <Button
              kind="quiet"
              label={t(pairedAt ? 'kids.device.replace' : 'kids.device.pair')}
              busy={busy}
              onPress={() => send({ type: 'newCode', kidId }, answer => setPairing(answer.pairing))}
            />
          }
        />
      </ListCard>
      <ErrorMessage text={error} />
      {pairing && (
        <Sheet title={t('kids.code.title', { name })} onClose={close}>
          <PairingCode kid={kid} first={pairing} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
