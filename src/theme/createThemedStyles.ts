import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a hook for a style sheet that is created once per theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const stylesByTheme = new Map<Theme, Readonly<Styles>>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
