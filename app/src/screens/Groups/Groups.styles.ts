import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  kind: { padding: SPACE.m, borderRadius: RADIUS.button, backgroundColor: colors.tint },
  faces: { paddingLeft: SPACE.xs },
  face: {
    marginLeft: -SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  toolbar: { justifyContent: 'space-between', paddingBottom: SPACE.s },
  members: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug, minHeight: SIZE.touch },
  columnTabs: {
    alignItems: 'stretch',
    marginBottom: SPACE.m,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  columnTab: { flex: 1, paddingVertical: SPACE.snug, borderRadius: RADIUS.button },
  shownTab: { backgroundColor: colors.accent },
  columns: { alignItems: 'stretch', paddingTop: SPACE.s },
}));
