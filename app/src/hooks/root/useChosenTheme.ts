import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { createTheme, type Theme } from '../../theme/theme';
import { usePreference } from '../usePreference';

export function useChosenTheme(): Theme {
  const [appearance] = usePreference('appearance');
  const [accent] = usePreference('accent');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  return useMemo(() => createTheme(scheme, accent), [scheme, accent]);
}
