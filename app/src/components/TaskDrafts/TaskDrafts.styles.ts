import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

const BOX = 24;

export const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: SPACE.snug, paddingLeft: SPACE.snug },
  tick: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
    borderWidth: 2,
    borderColor: colors.border,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  title: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.s,
    paddingVertical: SPACE.m,
    minHeight: SIZE.touch,
  },
  pencil: { paddingTop: SPACE.hair },
  source: { paddingLeft: SPACE.s, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
