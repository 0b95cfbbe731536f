import { makeStyles } from '../../theme/makeStyles';
import { SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 54,
    paddingVertical: SPACE.s,
  },
  tile: {
    width: 36,
    height: 36,
    borderRadius: SPACE.m,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  dangerTile: { backgroundColor: tones.late.fill },
  card: { paddingVertical: SPACE.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
