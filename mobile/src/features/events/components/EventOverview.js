import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventInformation } from './EventInformation';
import { FloatingActions } from './FloatingActions';
import { Hero, HeroHeader, useVisibleHeroHeight } from './Hero';
import { Screen, ScreenScrollView, useRefreshControl } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { RegistrationBar } from '../../registrations/components/RegistrationBar';
import { ReportEventButton } from '../../reports/components/ReportEventButton';

// In a lower window, or with large text, a floating banner would leave no room for the content.
const MIN_HEIGHT_FOR_FLOATING_BANNER = 480;

/** Event detail before results exist: the cover, the information and the registration bar. */
export function EventOverview({ event, updatedAt, onRefresh }) {
  const { size } = useTheme();
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const isBannerFloating = height / fontScale >= MIN_HEIGHT_FOR_FLOATING_BANNER;
  const insets = useSafeAreaInsets();
  const heroHeight = useVisibleHeroHeight();
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const buttonVariant = isHeroVisible ? 'overlay' : 'outline';
  // By default the spinner would be under the notch and, on iOS, behind the hero.
  const refreshControl = useRefreshControl(onRefresh, {
    progressViewOffset: insets.top,
    style: styles.spinner,
  });

  function handleScroll({ nativeEvent }) {
    setIsHeroVisible(heroHeight - nativeEvent.contentOffset.y > insets.top + size.header);
  }

  return (
    <Screen edges={[]} statusBarStyle={isHeroVisible ? 'light-content' : undefined}>
      <HeroHeader
        solid={!isHeroVisible}
        title={isHeroVisible ? null : event.title}
        leadingVariant={buttonVariant}
        trailing={<ReportEventButton event={event} variant={buttonVariant} />}
      />
      <ScreenScrollView
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <Hero category={event.game.category} />
        {!isBannerFloating && <ConnectionBanner style={styles.banner} />}
        <EventInformation event={event} updatedAt={updatedAt} />
      </ScreenScrollView>
      <FloatingActions>
        {isBannerFloating && <ConnectionBanner />}
        <RegistrationBar event={event} />
      </FloatingActions>
    </Screen>
  );
}

const createStyles = theme => ({
  banner: { marginBottom: theme.spacing[3] },
  content: { gap: 0, paddingTop: 0 },
  spinner: { zIndex: 1 },
});
