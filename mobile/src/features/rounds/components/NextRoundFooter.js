import { View } from 'react-native';

import { Button, Footer, Text, useErrorToast, useLiveRegion } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { useIsServerReachable } from '../../connectivity/reachability';
import { usePairRoundMutation } from '../organizerQueries';
import {
  countTables,
  getActivePlayers,
  getCurrentRound,
  getNextRoundName,
  MIN_PLAYER_COUNT,
} from '../overview';

function getStatus(event, overview) {
  const round = getCurrentRound(overview);
  const { openCount } = countTables(round);
  const playerCount = getActivePlayers(overview).length;
  const absentCount = event.registeredCount - overview.players.length;
  if (openCount > 0) {
    const title = `${formatCount(openCount, 'table')} to go`;
    return { title, detail: 'Tap one to enter a result', isBlocked: true };
  }
  if (overview.nextStage === null) {
    return { title: 'All rounds played', detail: 'Review, then finalize' };
  }
  if (overview.nextStage === 'regular' && playerCount < MIN_PLAYER_COUNT) {
    return {
      title: 'Not enough players',
      detail: `A round needs ${MIN_PLAYER_COUNT}`,
      isBlocked: true,
    };
  }
  if (round) {
    return {
      title: 'All results are in',
      detail: `${formatCount(playerCount, 'player')} still here`,
    };
  }
  return absentCount > 0
    ? { title: `${absentCount} not here yet`, detail: 'They can join a later round' }
    : { title: 'Everyone is here', detail: 'Ready when you are' };
}

export function NextRoundFooter({ event, overview, placementEntry }) {
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();
  const showError = useErrorToast();
  const pairRound = usePairRoundMutation(event, overview);
  const { title, detail, isBlocked = false } = getStatus(event, overview);
  const liveRegionProps = useLiveRegion(title);
  const action =
    overview.nextStage === null
      ? {
          label: 'Fill in results',
          loading: placementEntry.isPending,
          onPress: placementEntry.enterPlacements,
        }
      : {
          label: `Pair ${getNextRoundName(overview)}`,
          loading: pairRound.isPending,
          onPress: () => pairRound.mutate(undefined, { onError: showError }),
        };

  return (
    <Footer>
      <View accessible {...liveRegionProps}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="muted">
          {isServerReachable ? detail : 'Reconnect to continue'}
        </Text>
      </View>
      <Button
        icon={isBlocked ? 'lock-outline' : undefined}
        disabled={isBlocked || !isServerReachable}
        style={styles.button}
        {...action}
      />
    </Footer>
  );
}

const createStyles = theme => ({
  button: { paddingHorizontal: theme.spacing[2] },
});
