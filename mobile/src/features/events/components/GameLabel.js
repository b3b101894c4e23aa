import { Text } from '../../../components';
import { useTheme } from '../../../theme';

/** The name of `game` in its category's colour. */
export function GameLabel({ game, style }) {
  const { category } = useTheme();
  return (
    <Text variant="caption" color={category[game.category].text} numberOfLines={1} style={style}>
      {game.name}
    </Text>
  );
}
