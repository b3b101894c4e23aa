import { useNavigation } from '@react-navigation/native';

import {
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenScrollView,
  useErrorToast,
} from '../../../components';
import { formatCount } from '../../../utils/numbers';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useSaveRoundSettingsMutation } from '../organizerQueries';
import { getActivePlayers, MIN_PLAYER_COUNT } from '../overview';
import { formatRoundSettings, PAIRING_SYSTEMS } from '../roundSettings';

export function FirstRoundView({ eventId, overview, onRefresh }) {
  const navigation = useNavigation();
  const isServerReachable = useIsServerReachable();
  const showError = useErrorToast();
  const saveSettings = useSaveRoundSettingsMutation(eventId);
  const { settings, suggestedRoundCount } = overview;
  const playerCount = getActivePlayers(overview).length;
  const playersText = formatCount(playerCount, 'player');
  const hasSuggestion =
    isServerReachable &&
    playerCount >= MIN_PLAYER_COUNT &&
    suggestedRoundCount !== settings.roundCount;

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <ConnectionBanner />
      <EmptyState
        icon="tournament"
        title={`${playersText} checked in`}
        message="Pairing round 1 starts the event and the timer, and sends everyone their table."
      />
      {hasSuggestion && (
        <Banner
          tone="brand"
          icon="lightbulb-on-outline"
          message={`We suggest ${formatCount(suggestedRoundCount, 'round')} for ${playersText}.`}
          actionLabel={`Use ${suggestedRoundCount}`}
          onAction={() =>
            saveSettings.mutate(
              { ...settings, roundCount: suggestedRoundCount },
              { onError: showError },
            )
          }
        />
      )}
      <ListGroup>
        <ListRow
          icon="tune-variant"
          title={`${PAIRING_SYSTEMS[settings.pairingSystem].label}, ${settings.roundDurationMinutes} minutes a round`}
          subtitle={formatRoundSettings(settings)}
          onPress={() => navigation.navigate('EventEditor', { eventId, section: 'rounds' })}
        />
      </ListGroup>
    </ScreenScrollView>
  );
}
