import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeContext';

const styleCaches = { dark: new WeakMap(), light: new WeakMap() };

/**
 * Returns the style sheet of `createStyles(theme)`. Define `createStyles` at module level: it is
 * the cache key, so all instances of a component share one sheet per scheme.
 */
export function useStyles(createStyles) {
  const theme = useTheme();
  const cache = styleCaches[theme.scheme];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return cache.get(createStyles);
}
