import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: shadows.card },
  selected: {
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  body: {
    flexDirection: 'row',
    gap: SPACE.m,
    padding: SPACE.card,
    paddingVertical: SPACE.m + SPACE.hair,
    borderRadius: RADIUS.card,
  },
  besideMenu: { paddingRight: SPACE.section + SPACE.s },
  buttons: { marginTop: -SPACE.xs, paddingLeft: 68, paddingRight: SPACE.s, paddingBottom: SPACE.m },
  unindented: { paddingLeft: SPACE.card, paddingRight: SPACE.m },
  menu: { position: 'absolute', right: SPACE.snug },
  shortcut: { position: 'absolute', right: SPACE.snug + SIZE.touch, bottom: SPACE.hair },
  besideShortcut: { marginRight: SIZE.touch },
  atTop: { top: SPACE.hair },
  atBottom: { bottom: SPACE.hair },
  unread: {
    position: 'absolute',
    left: 44,
    top: SPACE.m,
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  inCorner: { left: SPACE.hair, top: SPACE.hair },
  citation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    minHeight: SIZE.touch,
    padding: SPACE.row,
    borderRadius: RADIUS.input,
    backgroundColor: colors.page,
  },
}));
