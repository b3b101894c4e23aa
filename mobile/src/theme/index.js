export { ThemeProvider, useTheme } from './ThemeContext';
export { themes } from './themes';
export { useMaxNoticeFontScale } from './useMaxNoticeFontScale';
export { useHasRowArtwork, useScaledWidth } from './useScaledWidth';
export { useStyles } from './useStyles';
