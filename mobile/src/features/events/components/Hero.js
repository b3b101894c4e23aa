import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CategoryCover, Header, Skeleton } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

const CARD_OVERLAP = 40;
const MAX_WINDOW_SHARE = 0.34;

/** Returns the height of the hero above the card that overlaps it. */
export function useVisibleHeroHeight() {
  const { size } = useTheme();
  return Math.min(size.coverHero, useWindowDimensions().height * MAX_WINDOW_SHARE) - CARD_OVERLAP;
}

/** The full-width cover at the top of a padded screen. Without a `category` it is a skeleton. */
export function Hero({ category }) {
  const styles = useStyles(createStyles);
  const style = [styles.hero, { height: useVisibleHeroHeight() + CARD_OVERLAP }];
  return category ? (
    <CategoryCover category={category} variant="hero" style={style} />
  ) : (
    <Skeleton width="auto" radius={0} style={style} />
  );
}

/** A `Header` that floats over the hero, and is opaque when `solid`. */
export function HeroHeader({ solid = false, ...headerProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, solid && styles.solidHeader, { paddingTop: insets.top }]}>
      <Header {...headerProps} />
    </View>
  );
}

const createStyles = theme => ({
  hero: {
    marginHorizontal: -theme.size.screenPadding,
    marginBottom: -CARD_OVERLAP,
    borderBottomLeftRadius: theme.radius.sheet,
    borderBottomRightRadius: theme.radius.sheet,
  },
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  solidHeader: {
    borderBottomWidth: 1,
    borderBottomColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.screen,
  },
});
