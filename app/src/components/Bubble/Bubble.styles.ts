import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.row,
    borderRadius: RADIUS.card,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: RADIUS.tight,
    backgroundColor: colors.accent,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: RADIUS.tight,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  wide: { alignSelf: 'stretch', maxWidth: '100%', paddingVertical: SPACE.m },
}));
