import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.banner,
    borderTopRightRadius: RADIUS.banner,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tall: { height: 640 },
  dialog: { width: SIZE.dialog, borderRadius: RADIUS.banner },
  header: { paddingLeft: SPACE.gutter, paddingRight: SPACE.s, paddingTop: SPACE.m },
  content: {
    gap: SPACE.m,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.card,
  },
}));
