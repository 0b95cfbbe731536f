import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from './Chip.styles';

/** One line of chips that scrolls sideways, from edge to edge of the page. */
export function ChipStrip({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}
