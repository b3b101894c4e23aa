import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventInformation } from './EventInformation';
import { FloatingActions } from './FloatingActions';
import { CategoryCover, Header, Screen, ScreenScrollView } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { RegistrationBar } from '../../registrations/components/RegistrationBar';
import { ReportEventButton } from '../../reports/components/ReportEventButton';

const CARD_OVERLAP = 40;
const MAX_HERO_WINDOW_SHARE = 0.34;

/** Event detail before results exist: the cover, the information and the registration bar. */
export function EventOverview({ event, updatedAt, onRefresh }) {
  const { size } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const heroHeight = Math.min(size.coverHero, useWindowDimensions().height * MAX_HERO_WINDOW_SHARE);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const buttonVariant = isHeroVisible ? 'overlay' : 'outline';

  function handleScroll({ nativeEvent }) {
    const cardTop = heroHeight - CARD_OVERLAP - nativeEvent.contentOffset.y;
    setIsHeroVisible(cardTop > insets.top + size.header);
  }

  return (
    <Screen edges={[]} statusBarStyle={isHeroVisible ? 'light-content' : undefined}>
      <View
        style={[styles.header, !isHeroVisible && styles.solidHeader, { paddingTop: insets.top }]}
      >
        <Header
          title={isHeroVisible ? null : event.title}
          leadingVariant={buttonVariant}
          trailing={<ReportEventButton event={event} variant={buttonVariant} />}
        />
      </View>
      <ScreenScrollView
        onRefresh={onRefresh}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <CategoryCover
          category={event.game.category}
          variant="hero"
          style={[styles.hero, { height: heroHeight }]}
        />
        <EventInformation event={event} updatedAt={updatedAt} />
      </ScreenScrollView>
      <FloatingActions>
        <ConnectionBanner />
        <RegistrationBar event={event} />
      </FloatingActions>
    </Screen>
  );
}

const createStyles = theme => ({
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  solidHeader: {
    borderBottomWidth: 1,
    borderBottomColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.screen,
  },
  content: { gap: 0, paddingTop: 0 },
  hero: {
    marginHorizontal: -theme.size.screenPadding,
    marginBottom: -CARD_OVERLAP,
    borderBottomLeftRadius: theme.radius.sheet,
    borderBottomRightRadius: theme.radius.sheet,
  },
});
