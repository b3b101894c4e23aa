import { useServerUrl } from '../../../api';
import {
  Button,
  Card,
  EmptyState,
  Footer,
  Header,
  QueryView,
  Screen,
  ScreenScrollView,
  Skeleton,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { useToastCallbacks } from '../../auth/useToastCallbacks';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useCalendarQuery, useResetCalendarMutation } from '../settingsQueries';

function ResetLinkButton() {
  const confirm = useConfirm();
  const isServerReachable = useIsServerReachable();
  const toastCallbacks = useToastCallbacks('Link reset. Add the new one to your calendar.');
  const mutation = useResetCalendarMutation();

  async function resetLink() {
    const isConfirmed = await confirm({
      title: 'Reset your calendar link?',
      message: 'Every calendar that uses the current link will stop updating.',
      icon: 'link-variant-off',
      confirmLabel: 'Reset link',
      destructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(undefined, toastCallbacks);
    }
  }

  return (
    <Button
      variant="secondary"
      compact
      icon="refresh"
      label="Reset link"
      loading={mutation.isPending}
      disabled={!isServerReachable}
      onPress={resetLink}
    />
  );
}

function CalendarDetails({ onRefresh, children }) {
  const styles = useStyles(createStyles);
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <ConnectionBanner />
      <EmptyState
        icon="calendar-sync-outline"
        title="Your events in your calendar"
        message="Subscribe once. New registrations, changed times and cancellations carry over."
      />
      <Card style={styles.card}>
        <Text variant="bodyStrong">Your private link</Text>
        <Text variant="bodySmall" tone="muted">
          Press and hold to copy it into any calendar that subscribes by URL. Anyone with it can see
          your events.
        </Text>
        {children}
      </Card>
    </ScreenScrollView>
  );
}

export function CalendarScreen() {
  const styles = useStyles(createStyles);
  const { links } = useServices();
  const showToast = useToast();
  const query = useCalendarQuery();
  const calendarUrl = useServerUrl(query.data?.path);

  function openCalendarApp() {
    links
      .openUrl(calendarUrl.replace(/^https?/, 'webcal'))
      .catch(() =>
        showToast('No app on this phone can subscribe. Copy the link instead.', { tone: 'danger' }),
      );
  }

  return (
    <Screen>
      <Header title="Calendar subscription" />
      <QueryView
        query={query}
        skeleton={
          <CalendarDetails>
            <Skeleton height={116} />
          </CalendarDetails>
        }
      >
        {() => (
          <>
            <CalendarDetails onRefresh={query.refetch}>
              <Text selectable variant="bodySmall" style={styles.link}>
                {calendarUrl}
              </Text>
              <ResetLinkButton />
            </CalendarDetails>
            <Footer>
              <Button icon="calendar-plus" label="Add to my calendar" onPress={openCalendarApp} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[2] },
  link: {
    marginVertical: theme.spacing[1],
    padding: theme.spacing[3],
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.color.stroke.strong,
  },
});
