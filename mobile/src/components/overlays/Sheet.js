import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { useStyles } from '../../theme';
import { IconButton } from '../basic/IconButton';
import { Text } from '../basic/Text';

/**
 * A modal panel at the bottom of the screen. It fits and scrolls its children, unless
 * `fullHeight`, where the children bring their own list.
 */
export function Sheet({ visible, onClose, title, message, fullHeight = false, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onClose} contentStyle={styles.position}>
      <View
        style={[
          styles.sheet,
          fullHeight && styles.fullHeight,
          { marginTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            {title ? (
              <Text role="heading" variant="headingSmall" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
            {message ? (
              <Text variant="bodySmall" tone="muted">
                {message}
              </Text>
            ) : null}
          </View>
          <IconButton variant="filled" icon="close" label="Close" onPress={onClose} />
        </View>
        {fullHeight ? (
          children
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const createStyles = theme => ({
  position: { justifyContent: 'flex-end', paddingTop: theme.spacing[3] },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    padding: theme.size.screenPadding,
    paddingBottom: theme.spacing[3],
  },
  titles: { flex: 1 },
  content: {
    gap: theme.spacing[3],
    paddingHorizontal: theme.size.screenPadding,
    paddingBottom: theme.spacing[4],
  },
});
