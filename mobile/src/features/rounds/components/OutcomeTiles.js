import { View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { useStyles } from '../../../theme';

/** Selects the winner's index, or `'draw'`, of a match between two players. */
export function OutcomeTiles({ names, isOwnMatch, canDraw, outcome, onChange }) {
  const styles = useStyles(createStyles);
  const tiles = [
    { value: 0, icon: 'trophy-outline', label: isOwnMatch ? 'I won' : `${names[0]} won` },
    canDraw && { value: 'draw', icon: 'equal', label: 'Draw' },
    isOwnMatch
      ? { value: 1, icon: 'flag-outline', label: 'I lost' }
      : { value: 1, icon: 'trophy-outline', label: `${names[1]} won` },
  ].filter(Boolean);

  return (
    <View role="radiogroup" aria-label="Outcome" style={styles.tiles}>
      {tiles.map(({ value, icon, label }) => {
        const tone = value === outcome ? 'brand' : 'default';
        return (
          <Card
            key={value}
            role="radio"
            selected={value === outcome}
            onPress={() => onChange(value)}
            style={styles.tile}
          >
            <Icon name={icon} size={24} tone={tone} />
            <Text variant="label" tone={tone} align="center" style={styles.label}>
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const createStyles = theme => ({
  tiles: { flexDirection: 'row', gap: theme.spacing[2] },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[1],
    paddingVertical: theme.spacing[3],
    borderRadius: theme.radius.input,
  },
  label: { alignSelf: 'stretch' },
});
