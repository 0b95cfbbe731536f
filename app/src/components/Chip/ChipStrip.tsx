import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '../../hooks/useSurroundings';
import { Row } from '../Layout/Layout';
import { useStyles } from './Chip.styles';

/** One line of chips that scrolls sideways, from edge to edge. A mouse can't, so at a desk they wrap. */
export function ChipStrip({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const styles = useStyles();
  if (useLayout().hasRail) {
    return (
      <Row wrap role="group" aria-label={label} style={[styles.strip, styles.stripContent]}>
        {children}
      </Row>
    );
  }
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
