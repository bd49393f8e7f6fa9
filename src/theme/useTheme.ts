import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme, type Theme} from './palette';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives these styles, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = built.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(build(theme));
      built.set(theme, styles);
    }
    return styles;
  };
}
