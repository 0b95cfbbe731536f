export type Scheme = 'light' | 'dark';

/** Text on a fill. Every pair passes WCAG AA. */
export interface Swatch {
  text: string;
  fill: string;
}

const on = (text: string, fill: string): Swatch => ({ text, fill });

export const NEUTRALS = {
  light: {
    page: '#F6FAF9',
    card: '#FFFFFF',
    text: '#10201D',
    muted: '#566763',
    border: '#7C8F8A',
    divider: '#DCE6E3',
    error: '#B91C1C',
    onError: '#FFFFFF',
    scrim: '#0A121080',
    shade: '#10201D',
  },
  dark: {
    page: '#0A1210',
    card: '#14211E',
    text: '#F4FAF8',
    muted: '#9DB0AB',
    border: '#66807A',
    divider: '#26352F',
    error: '#FCA5A5',
    onError: '#450A0A',
    scrim: '#000000B3',
    shade: '#000000',
  },
};

export const ACCENTS = {
  teal: {
    light: { accent: '#0F766E', onAccent: '#FFFFFF', tint: '#CCFBF1', onTint: '#115E59' },
    dark: { accent: '#2DD4BF', onAccent: '#06201C', tint: '#134E4A', onTint: '#CCFBF1' },
  },
  indigo: {
    light: { accent: '#4338CA', onAccent: '#FFFFFF', tint: '#E0E7FF', onTint: '#3730A3' },
    dark: { accent: '#A5B4FC', onAccent: '#1E1B4B', tint: '#312E81', onTint: '#E0E7FF' },
  },
  plum: {
    light: { accent: '#A21CAF', onAccent: '#FFFFFF', tint: '#FAE8FF', onTint: '#86198F' },
    dark: { accent: '#F0ABFC', onAccent: '#4A044E', tint: '#701A75', onTint: '#FAE8FF' },
  },
  ember: {
    light: { accent: '#B93C0B', onAccent: '#FFFFFF', tint: '#FFEDD5', onTint: '#9A3412' },
    dark: { accent: '#FDBA74', onAccent: '#431407', tint: '#7C2D12', onTint: '#FFEDD5' },
  },
};

export type Accent = keyof typeof ACCENTS;

export const TONES = {
  light: {
    plain: on('#3C4B48', '#E9EFED'),
    working: on('#1E40AF', '#DBEAFE'),
    done: on('#166534', '#DCFCE7'),
    quiet: on('#92400E', '#FEF3C7'),
    late: on('#991B1B', '#FEE2E2'),
  },
  dark: {
    plain: on('#D3DEDB', '#26352F'),
    working: on('#BFDBFE', '#1E3A8A'),
    done: on('#BBF7D0', '#14532D'),
    quiet: on('#FDE68A', '#78350F'),
    late: on('#FECACA', '#7F1D1D'),
  },
};

export const AVATARS = {
  light: [
    on('#5B21B6', '#EDE9FE'),
    on('#9A3412', '#FFEDD5'),
    on('#1E40AF', '#DBEAFE'),
    on('#9D174D', '#FCE7F3'),
    on('#166534', '#DCFCE7'),
    on('#155E75', '#CFFAFE'),
  ],
  dark: [
    on('#DDD6FE', '#4C1D95'),
    on('#FED7AA', '#7C2D12'),
    on('#BFDBFE', '#1E3A8A'),
    on('#FBCFE8', '#831843'),
    on('#BBF7D0', '#14532D'),
    on('#A5F3FC', '#164E63'),
  ],
};
