import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.tint,
  },
  calm: { backgroundColor: colors.card, boxShadow: shadows.card },
  ring: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: SPACE.snug,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  slim: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  slimRing: { minWidth: 38, minHeight: 38 },
  calmRing: { borderColor: colors.divider },
}));
