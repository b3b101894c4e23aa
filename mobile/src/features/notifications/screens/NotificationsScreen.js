import { EmptyState, Header, QueryView, Screen, SkeletonList } from '../../../components';
import { useStyles } from '../../../theme';
import { useCurrentUser } from '../../accounts/queries';
import { ConfirmEmailBanner } from '../../auth/components/ConfirmEmailBanner';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { NotificationList } from '../components/NotificationList';
import { useNotificationsQuery } from '../queries';

function NoNotifications({ navigation, userRole }) {
  const content =
    userRole === 'player'
      ? {
          message: 'Freed seats, changed times and results will show up here.',
          actionLabel: 'Find events',
          onAction: () => navigation.popTo('PlayerTabs', { screen: 'Map' }),
        }
      : {
          message: 'News about your store will show up here.',
          actionLabel: 'Back to your store',
          onAction: () => navigation.goBack(),
        };
  return <EmptyState icon="bell-outline" title="You’re all caught up" {...content} />;
}

export function NotificationsScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { role } = useCurrentUser();
  const query = useNotificationsQuery();

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Notifications" />
      <ConnectionBanner style={styles.inset} />
      <ConfirmEmailBanner style={styles.inset} />
      <QueryView query={query} skeleton={<SkeletonList rowCount={7} style={styles.inset} />}>
        {() => (
          <NotificationList
            query={query}
            userRole={role}
            emptyState={<NoNotifications navigation={navigation} userRole={role} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const createStyles = theme => ({
  inset: { marginHorizontal: theme.size.screenPadding, marginTop: theme.spacing[2] },
});
