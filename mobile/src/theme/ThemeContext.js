import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from './themes';

const ThemeContext = createContext(themes.dark);

/**
 * Provides the theme. Nest a second provider to fix the scheme of a subtree.
 *
 * @param {{appearance: 'light' | 'dark' | 'system'}} props
 */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
