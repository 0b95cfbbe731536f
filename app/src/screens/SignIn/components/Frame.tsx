import { LANGUAGE_NAMES } from '@overto/domain/text/language';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wordmark } from '../../../components/Brand/Wordmark';
import { IconButton } from '../../../components/Button/IconButton';
import { Chip } from '../../../components/Chip/Chip';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { useGuestLanguage } from '../../../hooks/useGuestLanguage';
import { usePageTitle } from '../../../hooks/usePageTitle';
import { SIZE } from '../../../theme/tokens';
import { useStyles } from '../SignIn.styles';
import { Picture } from './Picture';

/** In a lower window the picture would push the form out of sight. */
const HEIGHT_FOR_PICTURE = 700;

interface Props extends PropsWithChildren {
  title: string;
  body: string;
  /** Null on the first step. */
  onBack: (() => void) | null;
}

function useBackButton(onBack: Props['onBack']): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

export function Frame({ title, body, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= 2 * SIZE.dialog;
  const [language, setLanguage] = useGuestLanguage();
  const other = language === 'en' ? 'es' : 'en';
  usePageTitle(t('signIn.submit'));
  useBackButton(onBack);

  return (
    <SafeAreaView style={styles.page}>
      {isWide && <Picture beside />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.column}
      >
        <Row style={styles.header}>
          {onBack ? (
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
          ) : (
            <Wordmark />
          )}
          <Chip icon={Languages} label={LANGUAGE_NAMES[other]} onPress={() => setLanguage(other)} />
        </Row>
        {!isWide && !onBack && height / fontScale >= HEIGHT_FOR_PICTURE && <Picture />}
        <Column gap="card" style={isWide && styles.centred}>
          <Column gap="xs">
            <Text variant="title" heading={1}>
              {title}
            </Text>
            <Text ink="muted">{body}</Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}
