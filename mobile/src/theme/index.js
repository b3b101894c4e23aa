export { ThemeProvider, useTheme } from './ThemeContext';
export { themes } from './themes';
export { useScaledWidth } from './useScaledWidth';
export { useStyles } from './useStyles';
