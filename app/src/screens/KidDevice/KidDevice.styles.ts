import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ tones }) => ({
  greeting: { paddingTop: SPACE.card },
  // As tall as the button that it replaces, so that no other chore moves.
  praise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: SIZE.mainButton,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.button,
    backgroundColor: tones.done.fill,
  },
}));
