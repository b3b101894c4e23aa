import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { IconTile, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { formatAge } from '../../../utils/durations';
import { getDestinationRoute } from '../getDestinationRoute';

const TILES_BY_TYPE = {
  announcement: { icon: 'bullhorn-outline', tone: 'default' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'danger' },
  event_changed: { icon: 'clock-edit-outline', tone: 'warning' },
  event_published: { icon: 'calendar-star', tone: 'default' },
  profile_reset: { icon: 'account-alert-outline', tone: 'warning' },
  registration_removed: { icon: 'account-remove-outline', tone: 'danger' },
  results_published: { icon: 'trophy-outline', tone: 'brand' },
  round_paired: { icon: 'sword-cross', tone: 'brand' },
  store_approved: { icon: 'storefront-check-outline', tone: 'success' },
  store_suspended: { icon: 'storefront-remove-outline', tone: 'danger' },
  waitlist_promoted: { icon: 'seat', tone: 'success' },
};

// A newer server may send a type that this version does not know.
const DEFAULT_TILE = { icon: 'bell-outline', tone: 'default' };

export const NotificationRow = memo(({ notification, isNew, hasDivider, userRole, now }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const route = getDestinationRoute(notification, userRole);
  const rowStyle = [styles.row, hasDivider && styles.divider];

  const content = (
    <>
      <IconTile {...(TILES_BY_TYPE[notification.type] ?? DEFAULT_TILE)} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {notification.title}
          </Text>
          <Text variant="caption" tone={isNew ? 'brand' : 'muted'}>
            {formatAge(notification.createdAt, now)}
          </Text>
        </View>
        <Text variant="bodySmall" tone="muted">
          {notification.body}
        </Text>
      </View>
    </>
  );

  return route ? (
    <Touchable onPress={() => navigation.navigate(route.name, route.params)} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
});

const createStyles = theme => ({
  row: { flexDirection: 'row', gap: theme.spacing[3], paddingVertical: theme.spacing[4] },
  divider: { borderTopWidth: 1, borderTopColor: theme.color.stroke.default },
  texts: { flex: 1, gap: theme.spacing[0.5] },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing[2] },
  title: { flex: 1 },
});
