import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';

interface Props {
  onAllow(): void;
  onClose(): void;
}

/** Gives the reason before the system asks. */
export function MicrophoneOffer({ onAllow, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('ask.mic.title')} onClose={onClose}>
      <Text>{t('ask.mic.reason')}</Text>
      <Button main icon={Mic} label={t('ask.mic.allow')} onPress={onAllow} />
      <Button main kind="quiet" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
