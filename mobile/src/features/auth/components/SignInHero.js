import { useWindowDimensions, View } from 'react-native';

import { CategoryCover, Logo, Text } from '../../../components';
import { useStyles } from '../../../theme';

const CARDS = [
  { category: 'board', transform: [{ translateY: 18 }, { rotate: '-13deg' }] },
  { category: 'tcg', transform: [{ rotate: '-4deg' }], zIndex: 1 },
  { category: 'miniatures', transform: [{ rotate: '4deg' }], zIndex: 1 },
  { category: 'other', transform: [{ translateY: 18 }, { rotate: '13deg' }] },
];

// On a shorter screen the cards would push the sign-in button out of view.
const MIN_HEIGHT_FOR_CARDS = 760;

export function SignInHero() {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      {height >= MIN_HEIGHT_FOR_CARDS && (
        <View style={styles.cards}>
          {CARDS.map(({ category, ...placement }) => (
            <CategoryCover key={category} category={category} style={[styles.card, placement]} />
          ))}
        </View>
      )}
      <Logo hasWordmark />
      <Text tone="muted" align="center">
        Find a tournament. Take your seat.
      </Text>
    </View>
  );
}

const createStyles = theme => ({
  hero: { flexGrow: 2, alignItems: 'center', justifyContent: 'center', gap: theme.spacing[2] },
  cards: {
    flexDirection: 'row',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    marginBottom: theme.spacing[12],
  },
  card: {
    width: '29%',
    height: 128,
    marginHorizontal: -theme.spacing[2],
    borderRadius: theme.radius.card,
    borderWidth: 3,
    borderColor: theme.color.bg.screen,
  },
});
