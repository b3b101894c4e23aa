import { View } from 'react-native';

import { PlayerAvatar } from './PlayerAvatar';
import { ValueRow } from './ValueRow';
import { Card, ListGroup, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount, formatRecord } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { useIsStacked } from '../useIsStacked';

/** `players` starts with the signed-in player; `names` align with them. */
export function OpponentsCard({ players, names }) {
  const styles = useStyles(createStyles);
  const isStacked = useIsStacked();
  if (players.length > 2 || isStacked) {
    return (
      <ListGroup title="At your table">
        {players.slice(1).map(player => (
          <ValueRow
            key={player.registrationId}
            leading={<PlayerAvatar player={player} size={32} />}
            title={player.pairingName}
            value={formatRecord(player)}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="label" tone="muted" align="center" style={styles.versus}>
        vs
      </Text>
      {players.map((player, index) => (
        <View key={player.registrationId} accessible style={styles.player}>
          <PlayerAvatar player={player} size={56} highlighted={index === 0} style={styles.avatar} />
          <Text variant="headingSmall" align="center">
            {names[index]}
          </Text>
          <Text variant="bodySmall" tone="muted" align="center">
            {joinDetails(
              formatCount(player.wins, 'win'),
              formatCount(player.losses, 'loss', 'losses'),
              player.draws > 0 && formatCount(player.draws, 'draw'),
            )}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const createStyles = theme => ({
  card: {
    flexDirection: 'row',
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[5],
    borderRadius: theme.radius.cardLarge,
  },
  versus: { position: 'absolute', top: theme.spacing[10], left: 0, right: 0 },
  player: { flex: 1 },
  avatar: { alignSelf: 'center', marginBottom: theme.spacing[2] },
});
