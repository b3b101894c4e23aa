import { View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { useStyles } from '../../../theme';

const TILES = [
  { value: 0, icon: 'trophy-outline', label: 'I won' },
  { value: 'draw', icon: 'equal', label: 'Draw' },
  { value: 1, icon: 'flag-outline', label: 'I lost' },
];

/** Selects the winner's index, or `'draw'`, between the signed-in player (0) and their opponent. */
export function OutcomeTiles({ canDraw, outcome, onChange }) {
  const styles = useStyles(createStyles);
  const tiles = TILES.filter(({ value }) => canDraw || value !== 'draw');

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
