import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { useStyles } from '../../theme';
import { IconTile } from '../basic/IconTile';
import { Text } from '../basic/Text';

/** A centred modal card. `artwork` replaces the icon; `children` are stacked fields and buttons. */
export function Dialog({
  visible,
  onClose,
  title,
  message,
  icon,
  artwork,
  tone = 'brand',
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onClose} contentStyle={styles.position}>
      <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.summary}>
            {icon ? (
              <IconTile icon={icon} tone={tone} size={56} round style={styles.icon} />
            ) : (
              artwork
            )}
            <Text role="heading" variant="headingMedium" align="center">
              {title}
            </Text>
            {message ? (
              <Text tone="muted" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = theme => ({
  position: { alignItems: 'center', justifyContent: 'center', padding: theme.size.screenPadding },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.size.dialog,
    overflow: 'hidden',
    borderRadius: theme.radius.cardLarge,
    borderWidth: 1,
    borderColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.card,
  },
  content: { gap: theme.spacing[2], padding: theme.spacing[6] },
  summary: { gap: theme.spacing[2], marginBottom: theme.spacing[3] },
  icon: { alignSelf: 'center', marginBottom: theme.spacing[2] },
});
