import { createContext, use } from 'react';
import {
  ACCENTS,
  AVATARS,
  NEUTRALS,
  TONES,
  type Accent,
  type Scheme,
  type Swatch,
} from './palettes';

export type Colors = (typeof NEUTRALS)['light'] & (typeof ACCENTS)['teal']['light'];

export type Tone = keyof (typeof TONES)['light'] | 'tint';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  tones: Record<Tone, Swatch>;
  avatars: Swatch[];
  shadows: { card: string; floating: string; glow: string };
}

export function createTheme(scheme: Scheme, accent: Accent): Theme {
  const colors = { ...NEUTRALS[scheme], ...ACCENTS[accent][scheme] };
  return {
    scheme,
    colors,
    tones: { ...TONES[scheme], tint: { text: colors.onTint, fill: colors.tint } },
    avatars: AVATARS[scheme],
    shadows: {
      card: `0 4px 12px ${colors.shade}0A`,
      floating: `0 8px 20px ${colors.shade}1F`,
      glow: `0 6px 16px ${colors.accent}40`,
    },
  };
}

export const ThemeContext = createContext(createTheme('light', 'teal'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A colour for text or an icon: a role, or the text colour of a tone. */
export type Ink = keyof Colors | Exclude<Tone, 'tint'>;

export function inkOf({ colors, tones }: Theme, ink: Ink): string {
  return ink in colors ? colors[ink as keyof Colors] : tones[ink as Tone].text;
}
