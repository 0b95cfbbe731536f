import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { usePageTitle } from '../../hooks/usePageTitle';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useStyles } from './Screen.styles';

interface Props extends PropsWithChildren {
  /** Also the browser tab's title. */
  title: string;
  /** For a screen whose content has its own large heading. */
  hideTitle?: boolean;
  /** The way out: back for a page, close for a form, none for a first screen. */
  exit?: 'back' | 'close' | 'none';
  onExit?(): void;
  /** An icon button opposite the way out. */
  action?: ReactNode;
  /** Stays in sight above the keyboard: the main button, or a composer. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a VirtualList. */
  fixed?: boolean;
  /** Spreads the header over content that takes the window's whole width. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  title,
  hideTitle,
  exit = 'back',
  onExit,
  action,
  footer,
  fixed,
  wide,
  scrollRef,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  usePageTitle(title);
  return (
    <SafeAreaView style={styles.page}>
      {(exit !== 'none' || !hideTitle) && (
        <Row style={[styles.column, wide && styles.wide, styles.header]}>
          <View style={styles.corner}>
            {exit !== 'none' && (
              <IconButton
                icon={exit === 'back' ? ChevronLeft : X}
                label={t(`common.${exit}`)}
                onPress={onExit ?? goBack}
              />
            )}
          </View>
          <Column fill>
            {!hideTitle && (
              <Text variant="section" heading={1} centred numberOfLines={2} style={styles.title}>
                {title}
              </Text>
            )}
          </Column>
          <View style={styles.corner}>{action}</View>
        </Row>
      )}
      {fixed ? (
        <Column fill gap="none">
          {children}
        </Column>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <Column style={[styles.column, styles.footer]}>{footer}</Column> : null}
    </SafeAreaView>
  );
}

/** The page's gutters and greatest width, for the fixed parts of a `fixed` screen. */
export function Gutters({ wide, children }: PropsWithChildren<{ wide?: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="m" style={[styles.column, wide && styles.wide]}>
      {children}
    </Column>
  );
}
