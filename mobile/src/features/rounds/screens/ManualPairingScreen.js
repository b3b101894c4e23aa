import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import {
  Avatar,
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
import { PlayerListSkeleton } from '../components/RoundSkeleton';
import {
  closeTable,
  describeTables,
  EMPTY_TABLES,
  getSeatLabels,
  togglePlayer,
} from '../manualPairing';
import { usePairRoundMutation } from '../organizerQueries';
import { getActivePlayers, MIN_PLAYER_COUNT } from '../overview';
import { useLiveRounds } from '../useLiveRounds';

const DEFAULT_POD_SIZE = 4;
const MAX_POD_SIZE = 8;

export function ManualPairingScreen({ route }) {
  const query = useLiveRounds(route.params.eventId);
  return (
    <Screen>
      <Header leading="close" title="Pair by hand" subtitle={query.data?.overview.nextRoundTitle} />
      <QueryView query={query} skeleton={<PlayerListSkeleton />}>
        {data => <PairingForm {...data} onRefresh={query.refetch} />}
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
  const [tables, setTables] = useState(EMPTY_TABLES);

  const players = getActivePlayers(overview);
  const seatLabels = getSeatLabels(tables);
  const leaveScreen = useDiscardConfirmation(seatLabels.size > 0);
  const handlePlayerPress = useCallback(
    registrationId => setTables(current => togglePlayer(current, registrationId, tableSize)),
    [tableSize],
  );

  function submitTables() {
    pairRound.mutate(
      tables.filter(table => table.length > 0),
      { onSuccess: () => leaveScreen(), onError: showError },
    );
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
      <Footer note={describeTables(tables, players.length)}>
        <Button
          variant="secondary"
          label="Next table"
          disabled={tables.at(-1).length === 0}
          onPress={() => setTables(closeTable)}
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

const SeatRow = memo(({ player, seatLabel, onPress }) => (
  <ListRow
    role="checkbox"
    aria-checked={Boolean(seatLabel)}
    leading={<Avatar name={player.displayName} avatarUrl={player.avatarUrl} />}
    title={player.displayName}
    subtitle={joinDetails(formatCount(player.matchPoints, 'pt'), formatRecord(player))}
    trailing={
      seatLabel ? (
        <Tag tone="brand" label={seatLabel} />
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
