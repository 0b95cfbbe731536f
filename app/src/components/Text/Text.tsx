import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { inkOf, useTheme, type Ink } from '../../theme/theme';
import { TYPE } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  ink?: Ink;
  bold?: boolean;
  centred?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2;
}

/** Headings start large, so they grow less with the text setting, as the systems' own do. */
const MOST_GROWTH: Partial<Record<keyof typeof TYPE, number>> = { title: 1.4, section: 1.6 };

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});

export function Text({
  variant = 'body',
  ink = 'text',
  bold,
  centred,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const color = inkOf(useTheme(), ink);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        centred && styles.centred,
        { color },
        style,
      ]}
    />
  );
}
