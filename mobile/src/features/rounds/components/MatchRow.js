import { memo } from 'react';
import { View } from 'react-native';

import { Icon, IconLabel, NumberTile, Tag, Text, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { getOutcome, toResult } from '../matchResults';
import { hasResult, isBye } from '../overview';
import { useIsStacked } from '../useIsStacked';

export const MatchRow = memo(({ match, playersById, onPress }) => {
  const styles = useStyles(createStyles);
  const isStacked = useIsStacked();
  const players = match.registrationIds.map(id => playersById.get(id));
  if (isBye(match)) {
    return (
      <View accessible style={styles.row}>
        <NumberTile label="Table" value="–" />
        <Text numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {players[0].pairingName}
        </Text>
        <Tag icon="coffee-outline" label="Bye" />
      </View>
    );
  }

  const result = toResult(match, players);
  const outcome = hasResult(match) ? getOutcome(result) : null;
  const status = <MatchStatus status={match.status} />;
  return (
    <Touchable onPress={() => onPress(match.id)} style={styles.row}>
      <NumberTile label="Table" value={match.tableNumber} />
      <View style={styles.players}>
        {players.map((player, index) => {
          const hasLost = Number.isInteger(outcome) && outcome !== index;
          const textProps = {
            variant: outcome === index ? 'bodyStrong' : 'body',
            tone: hasLost ? 'muted' : 'default',
          };
          return (
            <View key={player.registrationId} style={styles.player}>
              <Text numberOfLines={1} ellipsizeMode="middle" style={styles.name} {...textProps}>
                {player.pairingName}
              </Text>
              {outcome !== null && <Text {...textProps}>{result.scores[index]}</Text>}
            </View>
          );
        })}
        {isStacked && <View style={styles.stackedStatus}>{status}</View>}
      </View>
      {!isStacked && <View style={styles.status}>{status}</View>}
      <Icon name="chevron-right" tone="muted" style={styles.chevron} />
    </Touchable>
  );
});

function MatchStatus({ status }) {
  const { color } = useTheme();
  const labelProps = { variant: 'caption', iconColor: color.success.text };
  return {
    pending: <Tag tone="warning" icon="timer-sand" label="Pending" />,
    disputed: <Tag tone="danger" icon="alert-outline" label="Disputed" />,
    reported: <IconLabel icon="check-circle" label="Reported" {...labelProps} />,
    confirmed: <IconLabel icon="check-decagram" label="By staff" {...labelProps} />,
  }[status];
}

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[3.5],
  },
  players: { flex: 1 },
  player: { flexDirection: 'row', gap: theme.spacing[2] },
  name: { flex: 1 },
  status: { minWidth: '24%', maxWidth: '36%', alignItems: 'flex-end' },
  stackedStatus: { alignItems: 'flex-start', marginTop: theme.spacing[1] },
  chevron: { marginLeft: -theme.spacing[2], marginRight: -theme.spacing[1] },
});
