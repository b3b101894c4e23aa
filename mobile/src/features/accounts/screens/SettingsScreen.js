import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';

import { queryKeys } from '../../../api';
import { Header, Logo, Screen, ScreenScrollView, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { ConfirmEmailBanner } from '../../auth/components/ConfirmEmailBanner';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { AboutSettings } from '../components/AboutSettings';
import { AccountSettings } from '../components/AccountSettings';
import { AppearanceSettings } from '../components/AppearanceSettings';
import { EventSettings } from '../components/EventSettings';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { ReminderSettings } from '../components/ReminderSettings';
import { SessionSettings } from '../components/SessionSettings';
import { useCurrentUser } from '../queries';

export function SettingsScreen() {
  const styles = useStyles(createStyles);
  const queryClient = useQueryClient();
  const { device } = useServices();
  const user = useCurrentUser();
  const isPlayer = user.role === 'player';

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Settings" />
      <ConnectionBanner message="Offline – changes need a connection" style={styles.banner} />
      <ScreenScrollView
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.me() })}
        contentContainerStyle={styles.content}
      >
        <ConfirmEmailBanner />
        <NotificationPermissionBanner />
        {isPlayer && <ReminderSettings />}
        <AppearanceSettings />
        {isPlayer && <EventSettings />}
        <AccountSettings />
        <AboutSettings />
        <SessionSettings />
        <View style={styles.version}>
          <Logo size={32} />
          <Text variant="caption" tone="muted" align="center">
            {joinDetails(`Turnout ${device.getAppVersion()}`, user.email)}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const createStyles = theme => ({
  banner: { marginHorizontal: theme.size.screenPadding, marginVertical: theme.spacing[2] },
  content: { gap: theme.spacing[5] },
  version: { alignItems: 'center', gap: theme.spacing[1] },
});
