import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => ({
  // A hidden toast waits below the screen, and a browser could otherwise scroll the page to there.
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '92%',
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  words: { maxWidth: SIZE.dialog, paddingVertical: SPACE.m },
  action: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
