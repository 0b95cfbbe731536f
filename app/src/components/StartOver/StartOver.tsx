import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button/IconButton';
import { Confirm } from '../Sheet/Confirm';

/** A screen's corner button that throws a draft away, after asking. */
export function StartOver({ onConfirm }: { onConfirm(): void }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={RotateCcw}
        label={t('writers.startOver.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={t('writers.startOver.title')}
          body={t('writers.startOver.body')}
          confirmLabel={t('writers.startOver.confirm')}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
