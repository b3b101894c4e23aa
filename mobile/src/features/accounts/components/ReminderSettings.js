import { ListGroup, ListRow, SkeletonList, SwitchRow } from '../../../components';
import { useTheme } from '../../../theme';
import { useToastCallbacks } from '../../auth/useToastCallbacks';
import { useIsServerReachable } from '../../connectivity/reachability';
import {
  useReminderPreferencesQuery,
  useUpdateReminderPreferencesMutation,
} from '../../notifications/queries';

const REMINDER_OPTIONS = [
  { name: 'remind24h', icon: 'bell-outline', title: '24 hours before' },
  { name: 'remind2h', icon: 'alarm', title: '2 hours before' },
];

function ReminderSwitch({ name, preferences, ...rowProps }) {
  const isServerReachable = useIsServerReachable();
  const toastCallbacks = useToastCallbacks();
  const mutation = useUpdateReminderPreferencesMutation();

  return (
    <SwitchRow
      value={mutation.isPending ? mutation.variables[name] : preferences[name]}
      onValueChange={value => mutation.mutate({ [name]: value }, toastCallbacks)}
      disabled={!isServerReachable}
      {...rowProps}
    />
  );
}

export function ReminderSettings() {
  const theme = useTheme();
  const { data: preferences, isError, refetch } = useReminderPreferencesQuery();

  function renderRows() {
    if (preferences) {
      return REMINDER_OPTIONS.map(option => (
        <ReminderSwitch key={option.name} preferences={preferences} {...option} />
      ));
    }
    if (isError) {
      return (
        <ListRow
          icon="refresh"
          title="Reminders didn’t load"
          value="Retry"
          hasChevron={false}
          onPress={() => refetch()}
        />
      );
    }
    return <SkeletonList rowCount={REMINDER_OPTIONS.length} leadingSize={theme.size.icon} round />;
  }

  return <ListGroup title="Event reminders">{renderRows()}</ListGroup>;
}
