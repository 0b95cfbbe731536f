import { makeStyles } from '../../../theme/makeStyles';
import { RADIUS, SPACE, TYPE } from '../../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  // Fills what the keyboard leaves, and scrolls by itself.
  page: {
    ...TYPE.body,
    fontSize: TYPE.row.fontSize,
    flex: 1,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
