import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    color: colors.text,
    // Safari on a phone zooms the page in on anything smaller.
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '500',
  },
  tall: { minHeight: 104, maxHeight: 360, textAlignVertical: 'top' },
  round: { maxHeight: 140, borderRadius: RADIUS.banner, backgroundColor: colors.card },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
