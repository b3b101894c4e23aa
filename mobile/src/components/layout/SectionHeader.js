import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Text } from '../basic/Text';

/** `subtitle` follows the title; `detail` (text) and `trailing` (a node) are right-aligned. */
export function SectionHeader({
  title,
  subtitle,
  detail,
  trailing,
  variant = 'headingSmall',
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.header, style]}>
      <View style={styles.titles}>
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {detail ? (
        <Text variant="bodySmall" tone="muted">
          {detail}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const createStyles = theme => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing[3],
  },
  titles: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.spacing[2],
  },
});
