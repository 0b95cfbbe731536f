import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './theme';

/** A hook for styles made from the theme. They are built once per theme, not once per use. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  create: (theme: Theme) => T,
): () => T {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(create(theme)));
  return function useStyles(): T {
    return stylesFor(useTheme());
  };
}
