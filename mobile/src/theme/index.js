export { ThemeProvider, useTheme } from './ThemeContext';
export { themes } from './themes';
export { useStyles } from './useStyles';
