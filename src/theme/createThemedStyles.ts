import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
