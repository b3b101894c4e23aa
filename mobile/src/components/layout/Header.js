import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { IconButton } from '../basic/IconButton';
import { Text } from '../basic/Text';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** `large` is for root screens. `leading` is `back`, `close` or null, and goes back by default. */
export function Header({
  title,
  subtitle,
  large = false,
  leading = large ? null : 'back',
  leadingVariant,
  onLeadingPress,
  trailing,
  style,
}) {
  const styles = useStyles(createStyles);
  const navigation = useContext(NavigationContext);
  const largeVariant = subtitle ? 'headingMedium' : 'headingLarge';
  return (
    <View style={[styles.header, style]}>
      {leading && (
        <IconButton
          {...LEADING_BUTTONS[leading]}
          variant={leadingVariant}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={large ? largeVariant : 'headingSmall'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const createStyles = theme => ({
  header: {
    minHeight: theme.size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingHorizontal: theme.size.screenPadding,
  },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
});
