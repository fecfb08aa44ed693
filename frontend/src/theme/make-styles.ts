import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { themes, type Theme } from './tokens';

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const sheets = {
    light: StyleSheet.create<T>(build(themes.light)),
    dark: StyleSheet.create<T>(build(themes.dark)),
  };
  return function useStyles(): T {
    return sheets[useTheme().scheme];
  };
}
