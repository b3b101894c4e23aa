import { useWindowDimensions, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { CategoryCover } from '../artwork/CategoryCover';
import { Button } from '../basic/Button';
import { Icon } from '../basic/Icon';
import { IconTile } from '../basic/IconTile';
import { Text } from '../basic/Text';

const MAX_TITLE_WIDTH = 250;

/**
 * Fills and centres itself in its parent. `plain` shows a grey tile in place of the artwork, and
 * `compact` shows neither.
 */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant,
  onAction,
  secondaryLabel,
  onSecondaryAction,
  plain = false,
  compact = false,
  style,
}) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const artwork = plain ? <IconTile icon={icon} size={80} /> : <CoverFan icon={icon} />;
  return (
    <View style={[styles.container, style]}>
      {!compact && artwork}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={plain ? 'headingMedium' : 'headingSmall'}
          align="center"
          style={!plain && { maxWidth: MAX_TITLE_WIDTH * fontScale }}
        >
          {title}
        </Text>
        {message ? (
          <Text variant={plain ? 'body' : 'bodySmall'} tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {actionLabel ? (
          <Button
            label={actionLabel}
            icon={actionIcon}
            variant={actionVariant}
            onPress={onAction}
          />
        ) : null}
        {secondaryLabel ? (
          <Button variant="link" label={secondaryLabel} onPress={onSecondaryAction} />
        ) : null}
      </View>
    </View>
  );
}

function CoverFan({ icon }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.fan}>
      <CategoryCover category="board" size={60} style={styles.leftCover} />
      <View style={styles.iconTile}>
        <Icon name={icon} size={36} color={color.brand.onFill} />
      </View>
      <CategoryCover category="miniatures" size={60} style={styles.rightCover} />
    </View>
  );
}

const createStyles = theme => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing[4],
    padding: theme.spacing[6],
  },
  texts: { maxWidth: theme.size.dialog, alignItems: 'center', gap: theme.spacing[1.5] },
  actions: { minWidth: 240, maxWidth: '100%', gap: theme.spacing[1] },
  fan: { flexDirection: 'row', alignItems: 'center' },
  leftCover: { transform: [{ translateY: 4 }, { rotate: '-12deg' }] },
  rightCover: { transform: [{ translateY: 4 }, { rotate: '12deg' }] },
  iconTile: {
    zIndex: 1,
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -theme.spacing[3],
    borderRadius: theme.radius.cardLarge,
    borderWidth: 3,
    borderColor: theme.color.bg.screen,
    backgroundColor: theme.color.brand.fill,
  },
});
