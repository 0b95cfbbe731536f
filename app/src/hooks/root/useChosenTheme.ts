import { useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { createTheme, type Theme } from '../../theme/theme';
import { usePreference } from '../usePreference';

export function useChosenTheme(): Theme {
  const [appearance] = usePreference('appearance');
  const [accent] = usePreference('accent');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  // A phone's own bars and date dialogs follow too. A browser has no such setting.
  useEffect(
    () => Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  return useMemo(() => createTheme(scheme, accent), [scheme, accent]);
}
