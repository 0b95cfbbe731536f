import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Bubble } from '../../../components/Bubble/Bubble';
import { Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { useTheme } from '../../../theme/theme';

export function Question({ text }: { text: string }): ReactElement {
  return (
    <Bubble mine>
      <Text selectable ink="onAccent">
        {text}
      </Text>
    </Bubble>
  );
}

export function Thinking(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Bubble>
      <Row>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text ink="muted">{t('ask.thinking')}</Text>
      </Row>
    </Bubble>
  );
}
