import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { ThemeName } from '../domain/settings';
import { THEMES, type Theme } from './themes';

const ThemeContext = createContext<Theme>(THEMES.dark);

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
