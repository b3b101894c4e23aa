import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getStatusAppearance } from './RegistrationTag';
import { Button, IconLabel, Text } from '../../../components';
import { useScaledWidth, useStyles } from '../../../theme';
import { formatFee } from '../../../utils/money';
import { useNow } from '../../../utils/useNow';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useMyRegistrationsQuery } from '../queries';
import { getRegistrationState } from '../registrationState';
import { useRegistrationActions } from '../useRegistrationActions';

const MIN_WIDTH_FOR_LARGE_CONTROLS = 360;
const FINAL_STATES = {
  cancelled: { icon: 'calendar-remove-outline', label: 'Cancelled', tone: 'danger' },
  finished: { icon: 'flag-checkered', label: 'Finished' },
  closed: { icon: 'lock-outline', label: 'Registration closed' },
};

/** The floating bar of Event detail: the player's status and what they can do next. */
export function RegistrationBar({ event }) {
  const styles = useStyles(createStyles);
  const registration = useMyRegistrationsQuery().data?.find(item => item.eventId === event.id);
  const state = getRegistrationState(event, registration, useNow());
  const { createRegistration, cancelRegistration, isPending } = useRegistrationActions(event);

  function renderContent() {
    if (state in FINAL_STATES) {
      return <IconLabel variant="bodyStrong" {...FINAL_STATES[state]} style={styles.finalState} />;
    }
    return registration ? (
      <RegistrationControls
        registration={registration}
        isPending={isPending}
        onCancel={() => cancelRegistration(registration)}
      />
    ) : (
      <RegistrationOffer
        event={event}
        isFull={state === 'full'}
        isPending={isPending}
        onRegister={createRegistration}
      />
    );
  }

  return <View style={styles.bar}>{renderContent()}</View>;
}

function RegistrationOffer({ event, isFull, isPending, onRegister }) {
  const styles = useStyles(createStyles);
  const isReachable = useIsServerReachable();
  return (
    <>
      <View accessible style={styles.summary}>
        <Text variant="headingMedium">{formatFee(event)}</Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {event.feeCents > 0 ? 'Pay at the store' : 'No entry fee'}
        </Text>
      </View>
      <Button
        label={isFull ? 'Join waitlist' : 'Register'}
        icon={isReachable ? undefined : 'cloud-off-outline'}
        disabled={!isReachable}
        loading={isPending}
        onPress={onRegister}
        style={styles.registerButton}
      />
    </>
  );
}

function RegistrationControls({ registration, isPending, onCancel }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isReachable = useIsServerReachable();
  const compact = useScaledWidth() < MIN_WIDTH_FOR_LARGE_CONTROLS;
  const cancelProps = { disabled: !isReachable, loading: isPending, onPress: onCancel };
  return (
    <>
      <IconLabel
        variant={compact ? 'label' : 'bodyStrong'}
        {...getStatusAppearance(registration)}
        style={styles.status}
      />
      <View style={styles.buttons}>
        {registration.status === 'registered' && (
          <Button variant="ghost" compact label="Cancel" {...cancelProps} />
        )}
        {registration.status === 'waitlisted' ? (
          <Button variant="secondary" compact={compact} label="Leave" {...cancelProps} />
        ) : (
          <Button
            compact={compact}
            label="Show QR"
            onPress={() => navigation.navigate('QrCode', { registrationId: registration.id })}
          />
        )}
      </View>
    </>
  );
}

const createStyles = theme => ({
  bar: {
    minHeight: theme.size.actionBar,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing[1],
    padding: theme.spacing[2.5] - 1,
    borderRadius: theme.size.actionBar / 2,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.color.stroke.strong : theme.color.stroke.default,
    backgroundColor: theme.color.bg.card,
    boxShadow: theme.shadow.floating,
  },
  summary: { flexGrow: 1, paddingLeft: theme.spacing[3.5] },
  registerButton: { flexGrow: 2 },
  status: { flexGrow: 1, paddingLeft: theme.spacing[2.5] },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[1.5] },
  finalState: { flex: 1, justifyContent: 'center' },
});
