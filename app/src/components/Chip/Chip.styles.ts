import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  strip: { flexGrow: 0, flexShrink: 0, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  stripContent: { gap: SPACE.snug, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.snug },
  target: { minHeight: SIZE.touch, maxWidth: '100%', justifyContent: 'center' },
  reading: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.tint,
  },
}));
