import { makeStyles } from '../../theme/makeStyles';

export const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  // Equal halves, so that a hinge falls between them.
  pane: { flex: 1 },
  detail: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
