import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useRefreshControl } from './useRefreshControl';
import { useStyles, useTheme } from '../../theme';

export function ScreenScrollView({ onRefresh, contentContainerStyle, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

/** Keeps the focused field and its error message above the keyboard and the `Footer`. */
export function FormScrollView({ onRefresh, contentContainerStyle, ...props }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={theme.size.actionBar + theme.spacing[12]}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const createStyles = theme => ({
  content: {
    flexGrow: 1,
    gap: theme.spacing[4],
    paddingHorizontal: theme.size.screenPadding,
    paddingTop: theme.spacing[2],
    paddingBottom: theme.spacing[6],
  },
});
