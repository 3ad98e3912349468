import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { memoize } from '../domain/utils/memoize';
import { lightTheme, type Theme } from './themes';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the current theme's style sheet, which is built on first use. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
