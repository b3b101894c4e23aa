import { useWindowDimensions, View } from 'react-native';

import { Card, CategoryCover, Icon, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { toggleValue } from '../criteria';

const MIN_TILE_WIDTH = 160;

export function CategoryFilter({ categories, onChange }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.tiles}>
      {Object.entries(theme.category).map(([category, { label }]) => {
        const isSelected = categories.includes(category);
        return (
          <Card
            key={category}
            selected={isSelected}
            onPress={() => onChange(toggleValue(categories, category))}
            style={[styles.tile, { flexBasis }]}
          >
            <CategoryCover category={category} size={theme.size.touchTarget} />
            <Text variant="label" tone={isSelected ? 'brand' : 'default'} style={styles.label}>
              {label}
            </Text>
            {isSelected && <Icon name="check" size={16} tone="brand" />}
          </Card>
        );
      })}
    </View>
  );
}

const createStyles = ({ radius, spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing[2],
    borderRadius: radius.input,
  },
  label: { flex: 1, marginLeft: spacing[2] },
});
