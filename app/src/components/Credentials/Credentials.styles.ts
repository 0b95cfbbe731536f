import { StyleSheet } from 'react-native';
import { SIZE, SPACE, TYPE } from '../../theme/tokens';

export const styles = StyleSheet.create({
  code: { ...TYPE.title, letterSpacing: SPACE.s, textAlign: 'center' },
  password: { paddingRight: SIZE.touch + SPACE.xs },
  reveal: { position: 'absolute', top: SPACE.hair, right: SPACE.hair },
});
