import { View } from 'react-native';

import { getStatusAppearance } from './RegistrationTag';
import { ShowQrButton } from './ShowQrButton';
import { Button, IconLabel, IconTile, Text } from '../../../components';
import { useScaledWidth, useStyles } from '../../../theme';
import { formatFee } from '../../../utils/money';
import { useNow } from '../../../utils/useNow';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useMyRegistrationsQuery } from '../queries';
import { getRegistrationState } from '../registrationState';
import { useRegistrationActions } from '../useRegistrationActions';

const MIN_WIDTH_FOR_LARGE_CONTROLS = 360;
const MAX_NOTE_FONT_SCALE = 1.3;
const FINAL_STATES = {
  cancelled: {
    icon: 'calendar-remove-outline',
    tone: 'danger',
    label: 'Cancelled',
    reason: 'This event won’t take place.',
  },
  finished: { icon: 'flag-checkered', label: 'Finished', reason: 'The results aren’t in yet.' },
  closed: {
    icon: 'lock-outline',
    label: 'Registration closed',
    reason: 'Ask the store about walk-ins.',
  },
};

/** The floating bar of Event detail: the player's status and what they can do next. */
export function RegistrationBar({ event }) {
  const styles = useStyles(createStyles);
  const registration = useMyRegistrationsQuery().data?.find(item => item.eventId === event.id);
  const state = getRegistrationState(event, registration, useNow());
  const { createRegistration, cancelRegistration, isPending } = useRegistrationActions(event);

  function renderContent() {
    if (state in FINAL_STATES) {
      return <FinalState {...FINAL_STATES[state]} />;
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

function FinalState({ icon, tone, label, reason }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.finalState}>
      <IconTile round icon={icon} tone={tone} />
      <View style={styles.finalTexts}>
        <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}>
          {reason}
        </Text>
      </View>
    </View>
  );
}

function RegistrationOffer({ event, isFull, isPending, onRegister }) {
  const styles = useStyles(createStyles);
  const isReachable = useIsServerReachable();
  return (
    <>
      <View accessible style={styles.summary}>
        <Text variant="headingMedium">{formatFee(event)}</Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}>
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
          <ShowQrButton registration={registration} compact={compact} />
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
  finalState: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: theme.spacing[1] },
  finalTexts: { flex: 1, marginLeft: theme.spacing[3] },
});
