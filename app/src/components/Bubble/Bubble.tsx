import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from '../Layout/Layout';
import { useStyles } from './Bubble.styles';

interface Props extends PropsWithChildren {
  /** The user's own, on the right. Its text takes the `onAccent` ink. */
  mine?: boolean;
  /** Takes the whole line, for a bubble that holds rows. */
  wide?: boolean;
}

export function Bubble({ mine, wide, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column
      gap="snug"
      style={[styles.bubble, mine ? styles.mine : styles.theirs, wide && styles.wide]}
    >
      {children}
    </Column>
  );
}
