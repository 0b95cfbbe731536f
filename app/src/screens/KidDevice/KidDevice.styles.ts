import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../theme/tokens';

export const styles = StyleSheet.create({
  greeting: { paddingTop: SPACE.card },
  // As tall as the button that it replaces, so that no other chore moves.
  praise: { justifyContent: 'center', minHeight: SIZE.mainButton },
  fullCard: { paddingVertical: SPACE.xs },
});
