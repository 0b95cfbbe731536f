import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../Card/Card';
import { useStyles } from './ListRow.styles';

/** A card of rows with a line between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}
