import { memo, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Divider,
  Footer,
  Header,
  Icon,
  ListRow,
  QueryView,
  Screen,
  ScreenList,
  Stepper,
  Tag,
  Text,
  useErrorToast,
} from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useStyles } from '../../../theme';
import { formatCount, formatRecord } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { NoRoundsState } from '../components/NoRoundsState';
import { PlayerAvatar } from '../components/PlayerAvatar';
import { PlayerListSkeleton } from '../components/RoundSkeleton';
import {
  clearInvalidTables,
  closeTable,
  describeTables,
  EMPTY_TABLES,
  findRematches,
  getSeatLabels,
  indexOpponents,
  sortForPairing,
  togglePlayer,
  toRequestTables,
} from '../manualPairing';
import { usePairRoundMutation } from '../organizerQueries';
import { getActivePlayers, indexPlayers, MIN_PLAYER_COUNT } from '../overview';
import { useManagedRounds } from '../useManagedRounds';

const DEFAULT_POD_SIZE = 4;
const MAX_POD_SIZE = 8;

export function ManualPairingScreen({ route }) {
  const { eventId } = route.params;
  const query = useManagedRounds(eventId, 'all');
  return (
    <Screen>
      <Header leading="close" title="Pair by hand" subtitle={query.data?.overview.nextRoundTitle} />
      <QueryView query={query} skeleton={<PlayerListSkeleton />}>
        {data =>
          query.isRunnable ? (
            <PairingForm {...data} onRefresh={query.refetch} />
          ) : (
            <NoRoundsState eventId={eventId} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function PairingForm({ event, overview, onRefresh }) {
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();
  const showError = useErrorToast();
  const pairRound = usePairRoundMutation(event, overview);
  const isPods = overview.settings.pairingSystem === 'pods';
  const [tableSize, setTableSize] = useState(isPods ? DEFAULT_POD_SIZE : MIN_PLAYER_COUNT);
  const [enteredTables, setEnteredTables] = useState(EMPTY_TABLES);

  const players = useMemo(() => sortForPairing(getActivePlayers(overview)), [overview]);
  const playersById = useMemo(() => indexPlayers(players), [players]);
  const opponentsById = useMemo(() => indexOpponents(overview.rounds), [overview.rounds]);
  const tables = clearInvalidTables(enteredTables, players);
  const seatLabels = getSeatLabels(tables);
  const rematches = findRematches(tables, opponentsById);
  const leaveScreen = useDiscardConfirmation(seatLabels.size > 0);
  const handlePlayerPress = useCallback(
    registrationId =>
      setEnteredTables(current =>
        togglePlayer(clearInvalidTables(current, players), registrationId, tableSize),
      ),
    [players, tableSize],
  );

  function describeRematch({ registrationId }) {
    const names = rematches.get(registrationId)?.map(id => playersById.get(id).pairingName);
    return names && `Rematch with ${names.join(', ')}`;
  }

  function submitTables() {
    pairRound.mutate(toRequestTables(tables), {
      onSuccess: () => leaveScreen(),
      onError: showError,
    });
  }

  return (
    <>
      <ScreenList
        data={players}
        keyExtractor={player => player.registrationId}
        renderItem={({ item }) => (
          <SeatRow
            player={item}
            seatLabel={seatLabels.get(item.registrationId)}
            rematchLabel={describeRematch(item)}
            onPress={handlePlayerPress}
          />
        )}
        onRefresh={onRefresh}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionBanner message="Offline – reconnect to pair" />
            <Text tone="muted">
              Tap players to seat them, table by table. Tap again to clear a table. Someone alone at
              a table gets a bye.
            </Text>
            {isPods && (
              <Stepper
                label="Seats per table"
                min={MIN_PLAYER_COUNT}
                max={MAX_POD_SIZE}
                value={tableSize}
                onChange={setTableSize}
              />
            )}
          </View>
        }
      />
      <Footer note={describeTables(tables, players.length, rematches)}>
        <Button
          variant="secondary"
          label="Next table"
          disabled={tables.at(-1).length === 0}
          onPress={() => setEnteredTables(closeTable(tables))}
        />
        <Button
          label="Start round"
          disabled={!isServerReachable || seatLabels.size < MIN_PLAYER_COUNT}
          loading={pairRound.isPending}
          onPress={submitTables}
        />
      </Footer>
    </>
  );
}

const SeatRow = memo(({ player, seatLabel, rematchLabel, onPress }) => (
  <ListRow
    role="checkbox"
    aria-checked={Boolean(seatLabel)}
    leading={<PlayerAvatar player={player} />}
    title={player.pairingName}
    subtitle={joinDetails(
      formatCount(player.matchPoints, 'pt'),
      formatRecord(player),
      player.description,
      rematchLabel,
    )}
    trailing={
      seatLabel ? (
        <Tag tone={rematchLabel ? 'warning' : 'brand'} label={seatLabel} />
      ) : (
        <Icon name="plus-circle-outline" tone="muted" />
      )
    }
    hasChevron={false}
    onPress={() => onPress(player.registrationId)}
  />
));

const createStyles = theme => ({
  header: { gap: theme.spacing[4], paddingVertical: theme.spacing[2] },
});
