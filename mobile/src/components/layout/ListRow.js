import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';

/** A row without horizontal padding, for a `ListGroup`, a `Sheet` or a padded list. */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  subtitle,
  numberOfLines,
  value,
  trailing,
  tone,
  onPress,
  hasChevron = Boolean(onPress),
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const rowTone = disabled ? 'disabled' : tone;
  const content = (
    <>
      {icon ? <Icon name={icon} tone={rowTone ?? 'muted'} color={iconColor} /> : leading}
      <View style={styles.titles}>
        <Text
          variant={leading === undefined ? 'body' : 'bodyStrong'}
          tone={rowTone}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" tone="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" tone="muted" style={styles.chevron} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const createStyles = theme => ({
  row: {
    minHeight: theme.size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[3],
  },
  titles: { flex: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginLeft: -theme.spacing[2], marginRight: -theme.spacing[1] },
});
