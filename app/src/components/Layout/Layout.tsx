import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, type Space } from '../../theme/tokens';

export interface ColumnProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Aligns children at the top rather than the middle. */
  top?: boolean;
}

const gaps = StyleSheet.create(mapValues(SPACE, gap => ({ gap })));

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centre: { alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

export function Column({ gap = 'row', fill, style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Centre(props: ViewProps): ReactElement {
  return <Column fill {...props} style={styles.centre} />;
}

export function Row({ gap = 's', wrap, top, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}
