import { memo } from 'react';
import { View } from 'react-native';

import { Tag, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount, formatRecord } from '../../../utils/numbers';
import { formatTiebreakers } from '../tiebreakers';

/** `onPress`, when given, receives the player. */
export const StandingRow = memo(({ player, tiebreakers, isCurrentUser, onPress }) => {
  const styles = useStyles(createStyles);
  const record = formatRecord(player);
  const Row = onPress ? Touchable : View;
  return (
    <Row
      accessible
      onPress={onPress && (() => onPress(player))}
      style={[styles.row, isCurrentUser && styles.highlightedRow]}
    >
      <Text
        variant="bodyStrong"
        tone={isCurrentUser ? 'brand' : 'muted'}
        align="center"
        style={styles.rank}
      >
        {player.rank}
      </Text>
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text
            variant="bodyStrong"
            tone={player.isDropped ? 'muted' : 'default'}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {player.pairingName}
          </Text>
          {isCurrentUser && <Tag variant="solid" tone="brand" label="You" />}
          {player.isDropped && <Tag label="Dropped" />}
        </View>
        {player.description && (
          <Text variant="caption" tone="muted">
            {player.description}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {record ? formatTiebreakers(player, tiebreakers) : 'No results yet'}
        </Text>
      </View>
      <View style={styles.score}>
        <Text variant="bodyStrong">{formatCount(player.matchPoints, 'pt')}</Text>
        <Text variant="caption" tone="muted">
          {record}
        </Text>
      </View>
    </Row>
  );
});

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    padding: theme.spacing[3],
    borderRadius: theme.radius.input,
  },
  highlightedRow: { backgroundColor: theme.color.brand.subtle },
  rank: { minWidth: theme.spacing[6] },
  details: { flex: 1, gap: theme.spacing[0.5] },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
  name: { flexShrink: 1 },
  score: { alignItems: 'flex-end', gap: theme.spacing[0.5] },
});
