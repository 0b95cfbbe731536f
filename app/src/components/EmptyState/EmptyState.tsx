import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useStyles } from './EmptyState.styles';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** Says why there is nothing here. Its children are what to do next. */
export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="m" style={styles.frame}>
      <View style={styles.badge}>
        <Icon of={icon} ink="onTint" size={30} />
      </View>
      <Text variant="section" heading={2} centred>
        {title}
      </Text>
      <Text ink="muted" centred>
        {body}
      </Text>
      {children}
    </Column>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={useStyles().frame}
    />
  );
}
