import { getPaginationProps, ScreenList, SectionHeader } from '../../../components';
import { useStyles } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { useNewNotificationIds } from '../useNewNotificationIds';
import { NotificationRow } from './NotificationRow';

function buildSection(title, notifications) {
  const rows = notifications.map((notification, index) => ({
    id: notification.id,
    type: 'notification',
    notification,
    hasDivider: index > 0,
  }));
  return rows.length > 0 ? [{ id: title, type: 'heading', title }, ...rows] : [];
}

export function NotificationList({ query, userRole, emptyState }) {
  const styles = useStyles(createStyles);
  const now = useNow();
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

  return (
    <ScreenList
      data={[
        ...buildSection('New', newNotifications),
        ...buildSection('Earlier', earlierNotifications),
      ]}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={renderItem}
      onRefresh={query.refetch}
      emptyState={emptyState}
      {...getPaginationProps(query)}
    />
  );
}

const createStyles = theme => ({
  heading: { paddingTop: theme.spacing[3] },
});
