import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';

/**
 * The root view of a screen. `edges` lists the vertical safe-area insets to pad; `Footer` and the
 * tab bar pad the bottom inset themselves. `statusBarStyle` overrides the theme's.
 */
export function Screen({ edges = ['top'], statusBarStyle, style, children }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const ScreenStatusBar = useContext(NavigationContext) ? FocusedStatusBar : StatusBar;
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, padding, style]}>
      <ScreenStatusBar
        barStyle={statusBarStyle ?? (theme.isDark ? 'light-content' : 'dark-content')}
      />
      {children}
    </View>
  );
}

// Navigators keep inactive screens mounted, and the last mounted StatusBar would win.
function FocusedStatusBar(props) {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}

const createStyles = theme => ({
  screen: { flex: 1, backgroundColor: theme.color.bg.screen },
});
