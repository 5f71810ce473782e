import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../theme';
import { useTheme } from './useTheme';

/** Builds a style sheet once for each theme, and returns a hook that picks the current one. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
