import { changeKid, type Pairing } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ListCard } from '../../../components/ListRow/ListCard';
import { ListRow } from '../../../components/ListRow/ListRow';
import { ErrorMessage } from '../../../components/Message/Message';
import { useChange } from '../../../hooks/useChange';
import { useWords } from '../../../hooks/useWords';

export function DeviceCard({
  kid,
  onCode,
}: {
  kid: Kid;
  onCode(pairing: Pairing | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { send, busy, error } = useChange(changeKid);
  const { id: kidId, pairedAt } = kid;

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
              onPress={() => send({ type: 'newCode', kidId }, answer => onCode(answer.pairing))}
            />
          }
        />
      </ListCard>
      <ErrorMessage text={error} />
    </>
  );
}
