import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventInformation } from './EventInformation';
import { FloatingActions } from './FloatingActions';
import { Hero, HeroHeader, useVisibleHeroHeight } from './Hero';
import { Screen, ScreenScrollView, useRefreshControl } from '../../../components';
import { useTheme } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { RegistrationBar } from '../../registrations/components/RegistrationBar';
import { ReportEventButton } from '../../reports/components/ReportEventButton';

/** Event detail before results exist: the cover, the information and the registration bar. */
export function EventOverview({ event, updatedAt, onRefresh }) {
  const { size } = useTheme();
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
        <EventInformation event={event} updatedAt={updatedAt} />
      </ScreenScrollView>
      <FloatingActions>
        <ConnectionBanner />
        <RegistrationBar event={event} />
      </FloatingActions>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  spinner: { zIndex: 1 },
});
