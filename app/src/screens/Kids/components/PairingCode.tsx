import { changeKid, type Pairing } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import { PAIRING_CODE_LIFETIME } from '@overto/domain/kids/pairKid';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ErrorMessage } from '../../../components/Message/Message';
import { Text } from '../../../components/Text/Text';
import { useChange } from '../../../hooks/useChange';
import { usePorts } from '../../../hooks/usePorts';
import { useNow } from '../../../hooks/useSurroundings';
import { useWords } from '../../../hooks/useWords';
import { SPACE } from '../../../theme/tokens';

interface Props {
  kid: Kid;
  /** With none, it offers to make one. */
  first: Pairing | null;
  onClose(): void;
}

/** Shows a code until a device uses it or it runs out. */
export function PairingCode({ kid, first, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const now = useNow();
  const ports = usePorts();
  const { send, busy, error } = useChange(changeKid);
  // By this device's clock: one that runs fast would take every new code for an old one.
  const timed = ({ code }: Pairing): Pairing => ({
    code,
    expiresAt: ports.now() + PAIRING_CODE_LIFETIME,
  });
  const [pairing, setPairing] = useState(() => first && timed(first));
  const [earlierDevice] = useState(kid.deviceId);
  const { id: kidId, name } = kid;

  if (kid.deviceId !== null && kid.deviceId !== earlierDevice) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('kids.code.paired')}
        body={t('kids.code.pairedBody', { name })}
      >
        <Button label={t('kids.code.finish')} onPress={onClose} />
      </EmptyState>
    );
  }
  if (!pairing || pairing.expiresAt <= now) {
    return (
      <EmptyState
        icon={pairing ? TimerOff : Smartphone}
        title={t(pairing ? 'kids.code.expired' : 'kids.code.ready')}
        body={t(kid.deviceId ? 'kids.code.replaces' : 'kids.code.lasts')}
      >
        <ErrorMessage text={error} />
        <Button
          label={t(pairing ? 'kids.code.renew' : 'kids.code.get')}
          busy={busy}
          onPress={() =>
            send(
              { type: 'newCode', kidId },
              answer => answer.pairing && setPairing(timed(answer.pairing)),
            )
          }
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Text selectable ink="muted">
        {t('kids.code.steps', { name, address: `${ports.appUrl.replace(/^https:\/\//, '')}/kid` })}
      </Text>
      <Card tone="tint" gap="xs">
        <Text
          selectable
          centred
          testID="pairing-code"
          variant="title"
          ink="onTint"
          style={{ letterSpacing: SPACE.snug }}
        >
          {pairing.code.replace(/^\d{3}/, '$& ')}
        </Text>
        <Text centred variant="meta" ink="onTint">
          {t('kids.code.until', { time: words.moment(pairing.expiresAt) })}
        </Text>
      </Card>
      <Button kind="quiet" label={t('kids.code.later')} onPress={onClose} />
    </>
  );
}
