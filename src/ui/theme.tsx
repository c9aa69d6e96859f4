import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import {
  compoundPalettes,
  illustrationPalettes,
  palettes,
  shadows,
  sitePalettes,
  type Colors,
  type ColorScheme,
  type CompoundPalette,
  type IllustrationColors,
  type Shadows,
  type SiteColors,
} from './tokens';

export type Theme = {
  colorScheme: ColorScheme;
  colors: Colors;
  compoundColors: CompoundPalette;
  illustrationColors: IllustrationColors;
  siteColors: SiteColors;
  shadows: Shadows;
};

function createTheme(colorScheme: ColorScheme): Theme {
  return {
    colorScheme,
    colors: palettes[colorScheme],
    compoundColors: compoundPalettes[colorScheme],
    illustrationColors: illustrationPalettes[colorScheme],
    siteColors: sitePalettes[colorScheme],
    shadows: shadows[colorScheme],
  };
}

export const themes = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(themes.light);

type ThemeProviderProps = { preference: 'system' | ColorScheme; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a themed StyleSheet. `buildStyles` runs at most once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
