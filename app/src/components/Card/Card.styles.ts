import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
