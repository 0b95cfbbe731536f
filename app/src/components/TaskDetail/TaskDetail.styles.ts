import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors }) => ({
  party: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    minHeight: SIZE.touch,
  },
  half: { flexGrow: 1, minWidth: '48%' },
  progress: { flexDirection: 'row', paddingHorizontal: SPACE.s },
  step: { flex: 1, gap: SPACE.hair },
  stepInLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  track: { marginBottom: SPACE.xs },
  rail: { flex: 1, height: 3 },
  travelled: { backgroundColor: colors.accent },
  ahead: { backgroundColor: colors.divider },
  stop: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.border,
  },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
  eventIcon: { paddingTop: 3 },
  moment: { flexShrink: 0, paddingTop: SPACE.hair },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.input,
    backgroundColor: colors.page,
  },
}));
