import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const styles = StyleSheet.create({
  swatchChoice: { flex: 1, alignItems: 'center', gap: SPACE.snug },
  swatch: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  longText: { minHeight: 5 * SIZE.touch },
  fill: { flex: 1 },
});
