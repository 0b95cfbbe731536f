import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';

export const useStyles = makeStyles(({ colors, shadows }) => {
  const floating = {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.floating,
  };
  return {
    dock: {
      position: 'absolute',
      left: SIZE.tabBarInset,
      right: SIZE.tabBarInset,
      bottom: SIZE.tabBarInset,
      gap: SPACE.m,
      pointerEvents: 'box-none',
    },
    // Hides the slivers of rows that would show below the capsule.
    floor: {
      position: 'absolute',
      left: -SIZE.tabBarInset,
      right: -SIZE.tabBarInset,
      bottom: -SIZE.tabBarInset,
      height: SIZE.tabBarInset + SIZE.tabBar / 2,
      backgroundColor: colors.page,
    },
    shortcuts: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-end',
      gap: SPACE.row,
      marginRight: SPACE.xs,
    },
    ask: { ...floating, borderColor: colors.tint, minHeight: 48, paddingHorizontal: SPACE.gutter },
    add: { width: 56, height: 56, boxShadow: shadows.glow },
    capsule: {
      ...floating,
      flexDirection: 'row',
      height: SIZE.tabBar,
      padding: SPACE.snug,
      borderRadius: RADIUS.pill,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: SIZE.touch,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.hair,
      borderRadius: RADIUS.pill,
    },
    tabLabel: { fontSize: 11, lineHeight: 14 },
    current: { backgroundColor: colors.tint },
    rail: {
      width: SIZE.rail,
      padding: SPACE.gutter,
      paddingTop: SPACE.section,
      backgroundColor: colors.card,
      borderRightWidth: 1,
      borderRightColor: colors.divider,
    },
    railTab: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.m,
      minHeight: 48,
      paddingHorizontal: SPACE.m,
      borderRadius: RADIUS.input,
    },
  };
});
