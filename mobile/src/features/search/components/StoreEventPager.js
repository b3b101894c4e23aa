import { useMemo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { EventCard } from './EventCard';
import { getErrorMessage } from '../../../api';
import { Banner, Card, IconButton, SkeletonList } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { getDistanceKm } from '../../../utils/distance';
import { formatCount } from '../../../utils/numbers';
import { useBackHandler } from '../useBackHandler';
import { useMatchingEvents } from '../useSearchResults';

const MIN_FULL_CARD_SCREEN_HEIGHT = 620;
const MAX_CARD_WIDTH = 420;

/** The cards of the selected store's events that match `criteria`. */
export function StoreEventPager({
  store,
  criteria,
  origin,
  initialIndex,
  screenSize,
  onEventPress,
  onClose,
  onLayout,
}) {
  const { size, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { storeId } = store;
  const { events, error, isLoading, hasMore, loadMore, refetch } = useMatchingEvents(
    useMemo(() => ({ ...criteria, storeId }), [criteria, storeId]),
  );
  useBackHandler(true, onClose);

  if (isLoading && events.length <= initialIndex) {
    return (
      <Card style={[styles.pager, styles.message]}>
        <SkeletonList rowCount={2} leadingSize={size.thumbnail} />
      </Card>
    );
  }
  if (events.length === 0) {
    return (
      <Banner
        message={error ? getErrorMessage(error) : 'This store has no matching events now.'}
        actionLabel={error && 'Retry'}
        onAction={() => refetch()}
        trailing={<IconButton variant="plain" icon="close" label="Close" onPress={onClose} />}
        style={[styles.pager, styles.message]}
      />
    );
  }

  const eventCount =
    isLoading || hasMore ? Math.max(store.eventCount, events.length) : events.length;
  // With more than one card, the next one shows at the edge as a hint to swipe.
  const hintWidth = eventCount > 1 ? spacing[5] : 0;
  const cardWidth = Math.min(screenSize.width - 2 * size.screenPadding - hintWidth, MAX_CARD_WIDTH);
  const pageWidth = cardWidth + spacing[2.5];

  return (
    <FlatList
      testID="store-events"
      horizontal
      data={events}
      renderItem={({ item: event, index }) => (
        <View style={[styles.page, { width: pageWidth }]}>
          <EventCard
            event={event}
            pageLabel={`${index + 1} of ${formatCount(eventCount, 'event')}`}
            distanceKm={getDistanceKm(origin, event)}
            width={cardWidth}
            isCompact={screenSize.height / fontScale < MIN_FULL_CARD_SCREEN_HEIGHT}
            onPress={onEventPress}
            onClose={onClose}
          />
        </View>
      )}
      getItemLayout={(data, index) => ({ index, length: pageWidth, offset: pageWidth * index })}
      initialScrollIndex={Math.min(initialIndex, events.length - 1)}
      initialNumToRender={2}
      windowSize={5}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      onEndReached={loadMore}
      onLayout={onLayout}
      style={styles.pager}
      contentContainerStyle={styles.pages}
    />
  );
}

const createStyles = ({ size, spacing }) => ({
  pager: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  message: { marginHorizontal: size.screenPadding, marginBottom: spacing[4] },
  pages: { paddingLeft: size.screenPadding, paddingRight: size.screenPadding - spacing[2.5] },
  page: { flexDirection: 'row', paddingBottom: spacing[4] },
});
