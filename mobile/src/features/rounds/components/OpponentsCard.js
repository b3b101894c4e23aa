import { Fragment } from 'react';
import { View } from 'react-native';

import { Avatar, Card, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

/** `players` starts with the signed-in player; `names` align with them. */
export function OpponentsCard({ players, names }) {
  const styles = useStyles(createStyles);
  const isPair = players.length === 2;
  return (
    <Card style={styles.card}>
      {players.map((player, index) => (
        <Fragment key={player.registrationId}>
          {isPair && index === 1 && (
            <Text variant="label" tone="muted" style={styles.versus}>
              vs
            </Text>
          )}
          <View accessible style={styles.player}>
            <Avatar
              name={player.displayName}
              avatarUrl={player.avatarUrl}
              size={isPair ? 56 : 40}
              highlighted={index === 0}
              deleted={player.isDeleted}
              style={styles.avatar}
            />
            <Text
              variant={isPair ? 'headingSmall' : 'bodyStrong'}
              align="center"
              style={styles.name}
            >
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
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = theme => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing[2],
    rowGap: theme.spacing[4],
    paddingVertical: theme.spacing[5],
    borderRadius: theme.radius.cardLarge,
  },
  player: { flexGrow: 1, flexBasis: '40%', alignItems: 'center' },
  avatar: { marginBottom: theme.spacing[2] },
  name: { alignSelf: 'stretch' },
  versus: { alignSelf: 'center' },
});
