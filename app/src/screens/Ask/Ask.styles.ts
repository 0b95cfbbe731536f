import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  welcome: { flexGrow: 1, justifyContent: 'center' },
  starters: { justifyContent: 'center', alignSelf: 'stretch' },
  /** Lets a strip of chips run from edge to edge inside the gutters. */
  bleed: { marginHorizontal: -SPACE.gutter },
  /** Each chip's touch target is taller than the chip, except in large text. */
  readings: { rowGap: SPACE.xs },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.snug,
    minHeight: SIZE.touch,
    marginTop: -SPACE.snug,
    marginBottom: -SPACE.xs,
  },
  actions: { marginTop: SPACE.xs },
  draft: {
    padding: SPACE.m,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  round: { width: 48, height: 48 },
}));
