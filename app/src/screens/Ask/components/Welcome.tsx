import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Row } from '../../../components/Layout/Layout';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { useStyles } from '../Ask.styles';

const MOST_STARTERS = 6;

export function Welcome({ onAsk }: { onAsk(question: string): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const starters = useSuggestions().slice(0, MOST_STARTERS);
  return (
    <View style={styles.welcome}>
      <EmptyState icon={Sparkles} title={t('ask.welcome.title')} body={t('ask.welcome.body')} />
      <Row wrap role="group" aria-label={t('ask.suggestions')} style={styles.starters}>
        {starters.map(question => (
          <Chip key={question} label={question} onPress={() => onAsk(question)} />
        ))}
      </Row>
    </View>
  );
}
