import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslatedView } from '../../hooks/useTranslations';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { Row } from '../Layout/Layout';
import { ErrorMessage } from '../Message/Message';
import { UpgradePrompt } from '../ProGate/ProGate';

export function TranslationToggle({
  view: { state, error, toggle },
}: {
  view: TranslatedView;
}): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const [wasWanted, setWanted] = useState(false);
  if (state === 'none') return null;
  if (state === 'needsPro' && wasWanted) return <UpgradePrompt />;
  return (
    <Row wrap>
      <Button
        kind="quiet"
        icon={Languages}
        busy={state === 'loading'}
        label={t(state === 'translated' ? 'task.showOriginal' : 'task.translate')}
        onPress={state === 'needsPro' ? () => setWanted(true) : toggle}
      />
      <ErrorMessage text={words.failure(error)} />
    </Row>
  );
}
