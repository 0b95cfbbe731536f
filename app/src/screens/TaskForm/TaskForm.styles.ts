import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  face: { flex: 1, maxWidth: 72, alignItems: 'center', gap: SPACE.hair },
  ring: {
    padding: SPACE.hair,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
  more: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  arrival: { alignSelf: 'center', maxWidth: '100%' },
}));
