import { STAMPS_PER_CARD } from '@overto/domain/kids/stamp';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../Layout/Layout';
import { useStyles } from './StampCard.styles';

/** A card in miniature. */
export function StampDots({ stamps }: { stamps: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {range(STAMPS_PER_CARD).map(index => (
        <View
          key={index}
          style={[styles.dot, index < stamps ? styles.dotStamped : styles.dotBlank]}
        />
      ))}
    </Row>
  );
}
