import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  spread: { justifyContent: 'space-between', minHeight: SPACE.section },
  grid: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  slot: { flex: 1, aspectRatio: 1 },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  blank: { borderStyle: 'dashed', borderColor: colors.border },
  dot: { width: SPACE.row, height: SPACE.row, borderRadius: RADIUS.pill, borderWidth: 1 },
  dotBlank: { borderColor: colors.border },
  dotStamped: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
