import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionHeader, SkeletonList, useRefreshControl } from '../../../components';
import { useStyles } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { useNewNotificationIds } from '../useNewNotificationIds';
import { NotificationRow } from './NotificationRow';

// By default FlashList would keep a new notification above the visible area.
const SCROLL_ANCHORING = { disabled: true };

function buildSection(title, notifications) {
  const rows = notifications.map((notification, index) => ({
    id: notification.id,
    type: 'notification',
    notification,
    hasDivider: index > 0,
  }));
  return rows.length > 0 ? [{ id: title, type: 'heading', title }, ...rows] : [];
}

export function NotificationList({ query, userRole }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const now = useNow();
  const refreshControl = useRefreshControl(query.refetch);
  const newIds = useNewNotificationIds(query.data);
  const newNotifications = query.data.filter(({ id }) => newIds.has(id));
  const earlierNotifications = query.data.filter(({ id }) => !newIds.has(id));

  function renderItem({ item }) {
    return item.type === 'heading' ? (
      <SectionHeader title={item.title} style={styles.heading} />
    ) : (
      <NotificationRow
        notification={item.notification}
        hasDivider={item.hasDivider}
        isNew={newIds.has(item.id)}
        userRole={userRole}
        now={now}
      />
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={[
        ...buildSection('New', newNotifications),
        ...buildSection('Earlier', earlierNotifications),
      ]}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={2} /> : null}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const createStyles = theme => ({
  content: { paddingHorizontal: theme.size.screenPadding },
  heading: { paddingTop: theme.spacing[3] },
});
