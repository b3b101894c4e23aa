export { ThemeProvider, useTheme } from './ThemeContext';
export { themes } from './themes';
export { useHasRowArtwork, useScaledWidth } from './useScaledWidth';
export { useStyles } from './useStyles';
