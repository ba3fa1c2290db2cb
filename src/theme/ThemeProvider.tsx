import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemeName } from '../domain/appearance';
import { getColors, type Colors, type ColorScheme } from './colors';

export interface Theme {
  name: ThemeName;
  scheme: ColorScheme;
  isDark: boolean;
  colors: Colors;
}

function createTheme(name: ThemeName, scheme: ColorScheme): Theme {
  return {
    name,
    scheme,
    isDark: scheme === 'dark',
    colors: getColors(name, scheme),
  };
}

const ThemeContext = createContext(createTheme('classic', 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeProviderProps {
  /** Defaults to the enclosing provider's theme. */
  themeName?: ThemeName;
  /** Overrides the system's scheme, for a screen that is always dark. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({
  themeName,
  scheme,
  children,
}: ThemeProviderProps) {
  const parentTheme = useTheme();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const activeName = themeName ?? parentTheme.name;
  const activeScheme = scheme ?? systemScheme;
  const theme = useMemo(
    () => createTheme(activeName, activeScheme),
    [activeName, activeScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
