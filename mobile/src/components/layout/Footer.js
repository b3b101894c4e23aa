import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';
import { Text } from '../basic/Text';

const MIN_ACTION_WIDTH = 136;

/**
 * The action bar at the bottom of a screen. It stays above the keyboard. Its children share one
 * row, and stack when large text makes them too wide. `note` is shown above them. With `fitContent`
 * each action starts from the width of its label, so short labels stay in one row.
 */
export function Footer({ note, fitContent = false, style, children }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, theme.spacing[3]);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - theme.spacing[3] }}>
      <View style={[styles.footer, { paddingBottom }, style]}>
        {typeof note === 'string' ? (
          <Text variant="bodySmall" tone="muted" align="center">
            {note}
          </Text>
        ) : (
          note
        )}
        <View style={styles.actions}>
          {Children.toArray(children).map(child => (
            <View
              key={child.key}
              style={[styles.action, !fitContent && { flexBasis: MIN_ACTION_WIDTH * fontScale }]}
            >
              {child}
            </View>
          ))}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = theme => ({
  footer: {
    gap: theme.spacing[2],
    paddingTop: theme.spacing[3],
    paddingHorizontal: theme.size.screenPadding,
    borderTopWidth: 1,
    borderTopColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.sheet,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing[2] },
  action: { flexGrow: 1, flexShrink: 1, gap: theme.spacing[2] },
});
