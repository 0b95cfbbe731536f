import { makeStyles } from '../../theme/makeStyles';
import { SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
  },
  wide: { maxWidth: '100%' },
  header: { paddingTop: SPACE.card, paddingBottom: SPACE.s },
  // A browser adds the ellipsis after centring, so it needs room beyond the line.
  title: { paddingHorizontal: SPACE.m, marginHorizontal: -SPACE.s },
  corner: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  content: { flexGrow: 1, gap: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.section },
  footer: { paddingTop: SPACE.s, paddingBottom: SPACE.card },
}));
