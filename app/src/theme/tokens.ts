import type { TextStyle } from 'react-native';

export const RADIUS = { tight: 6, tag: 8, input: 14, button: 16, card: 20, banner: 24, pill: 999 };

export const SPACE = {
  none: 0,
  hair: 2,
  xs: 4,
  snug: 6,
  s: 8,
  row: 10,
  m: 12,
  card: 16,
  gutter: 20,
  section: 24,
};

export type Space = keyof typeof SPACE;

export const SIZE = {
  touch: 44,
  icon: 20,
  smallIcon: 15,
  mainButton: 54,
  tabBar: 68,
  tabBarInset: 15,
  /** What the tab bar and the buttons above it cover. */
  dock: 164,
  rail: 220,
  dialog: 460,
  /** The widest that a column of content grows. */
  column: 720,
};

export const TYPE = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
