import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    alignSelf: 'center',
    gap: SPACE.card,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.card,
  },
  header: { minHeight: SIZE.touch, justifyContent: 'space-between' },
  // A quiet button at the foot of a card brings its own space.
  tightFoot: { paddingBottom: SPACE.xs },
  centred: { flexGrow: 1, justifyContent: 'center' },

  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.section,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  pane: { flex: 1, margin: SPACE.gutter },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    opacity: 0.07,
  },
  hand: { width: '100%', maxWidth: 270 },
  enlarged: { transform: [{ scale: 1.35 }] },
  slip: {
    padding: SPACE.row,
    paddingRight: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  face: { padding: SPACE.s, borderRadius: RADIUS.pill },
  scribble: { height: SPACE.snug, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
}));
