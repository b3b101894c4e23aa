import { StyleSheet } from 'react-native';

import {
  CategoryCover,
  EmptyState,
  Header,
  QueryView,
  Screen,
  ScreenScrollView,
  Tag,
} from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatFee } from '../../../utils/money';
import { buildCheckInPayload } from '../../../utils/qrPayload';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { Pass, PassSkeleton } from '../components/Pass';
import { RegistrationTag } from '../components/RegistrationTag';
import { useMyRegistrationsQuery } from '../queries';

export function QrCodeScreen({ navigation, route }) {
  const query = useMyRegistrationsQuery();
  const registration = query.data?.find(item => item.id === route.params.registrationId);
  return (
    <Screen edges={['top', 'bottom']}>
      <Header leading="close" title="Your pass" />
      <QueryView query={query} skeleton={<PassSkeleton />}>
        {() => (
          <ScreenScrollView tabIndex={0} onRefresh={query.refetch}>
            {registration ? (
              <EventPass registration={registration} />
            ) : (
              <EmptyState
                plain
                icon="qrcode-remove"
                title="This pass has expired"
                message="The event is over, or your registration was cancelled."
                actionLabel="Go back"
                onAction={() => navigation.goBack()}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function formatFeeStatus({ event, feePaid }) {
  if (event.feeCents === 0) {
    return 'Free entry';
  }
  return `${formatFee(event)} ${feePaid ? 'paid' : 'at the counter'}`;
}

function EventPass({ registration }) {
  const { event } = registration;
  const { timeZone } = event.store;
  const { formatTime } = useTimeFormatter(timeZone);
  useLiveEvents([event.id]);
  return (
    <Pass
      cover={<CategoryCover category={event.game.category} variant="banner" style={styles.cover} />}
      title={event.title}
      details={joinDetails(
        formatDate(event.startsAt, 'short', timeZone),
        formatTime(event.startsAt),
        event.store.name,
      )}
      codeValue={buildCheckInPayload(registration)}
      codeLabel="Check-in QR code"
      tags={
        <>
          <RegistrationTag registration={registration} />
          <Tag label={formatFeeStatus(registration)} />
        </>
      }
      instruction={
        registration.status === 'checked_in'
          ? `You checked in at ${formatTime(registration.checkedInAt)}. Good luck!`
          : 'Show this at the counter to check in'
      }
    />
  );
}

const styles = StyleSheet.create({
  cover: { height: '100%' },
});
