import { makeStyles } from '../../theme/makeStyles';
import { SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ tones }) => ({
  bar: { backgroundColor: tones.quiet.fill },
  line: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.snug,
  },
  target: { minHeight: SIZE.touch },
}));
