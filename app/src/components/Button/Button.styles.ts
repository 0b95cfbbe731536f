import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.xs,
  },
  // Round on one line, and still clear of a label that wraps.
  pill: { minHeight: SIZE.touch, borderRadius: RADIUS.banner },
  main: { minHeight: SIZE.mainButton, borderRadius: RADIUS.button },
  round: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.accent },
  quiet: { paddingHorizontal: SPACE.s },
  danger: { backgroundColor: colors.error },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  bare: {},
  glow: { boxShadow: shadows.glow },
}));
