import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';

import { NoResults } from './NoResults';
import { getErrorMessage } from '../../../api';
import {
  Banner,
  Divider,
  EmptyState,
  ErrorState,
  Icon,
  SkeletonList,
  Text,
  Touchable,
  useRefreshControl,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { getDistanceKm } from '../../../utils/distance';
import { EventRow } from '../../events/components/EventRow';
import { buildNearestRows } from '../nearestRows';

/** The sheet tells a pull to refresh from a drag only when its scroll view has `onRefresh`. */
function SheetScrollView(props) {
  const { refreshing, onRefresh } = props.refreshControl?.props ?? {};
  return <BottomSheetScrollView {...props} refreshing={refreshing} onRefresh={onRefresh} />;
}

function MoreEventsRow({ store, remainingCount, onPress }) {
  const styles = useStyles(createStyles);
  const label = `${remainingCount} more at this store`;
  return (
    <Touchable
      aria-label={`${label}, ${store.name}`}
      onPress={() => onPress(store)}
      style={styles.moreRow}
    >
      <Text variant="label" tone="brand" style={styles.moreLabel}>
        {label}
      </Text>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

/**
 * The content of the Nearest sheet. Every prop must keep its identity while the map or the sheet
 * moves, so that the list does not render again.
 */
export const NearestList = memo(props => {
  const { criteria, results, stores, origin, isLocationUnknown, isMessageCompact, searchText } =
    props;
  const { onEventPress, onMorePress, onRefresh, onClearSearch, onChooseCity } = props;
  const { events, error, isLoading, hasMore, loadMore } = results;
  const { size } = useTheme();
  const styles = useStyles(createStyles);
  const rows = useMemo(() => buildNearestRows(events, stores), [events, stores]);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [criteria]);

  const renderRow = useCallback(
    ({ item: { event, store, remainingCount } }) =>
      event ? (
        <EventRow event={event} distanceKm={getDistanceKm(origin, event)} onPress={onEventPress} />
      ) : (
        <MoreEventsRow store={store} remainingCount={remainingCount} onPress={onMorePress} />
      ),
    [onEventPress, onMorePress, origin],
  );

  function renderEmptyState() {
    const stateProps = { compact: isMessageCompact, style: styles.state };
    if (isLocationUnknown) {
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title="We couldn’t find your location"
          message="Choose a city to see its tournaments."
          actionLabel="Choose a city"
          onAction={onChooseCity}
          {...stateProps}
        />
      );
    }
    if (isLoading || origin === null) {
      return <SkeletonList leadingSize={size.thumbnail} />;
    }
    return error && !error.isUnreachable ? (
      <ErrorState error={error} onRetry={onRefresh} {...stateProps} />
    ) : (
      <NoResults searchText={searchText} onClearSearch={onClearSearch} {...stateProps} />
    );
  }

  const hasFailedUpdate = rows.length > 0 && error && !error.isUnreachable;

  return (
    <FlashList
      ref={listRef}
      testID="nearest-list"
      data={rows}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        hasFailedUpdate ? (
          <Banner
            tone="danger"
            message={getErrorMessage(error)}
            actionLabel="Retry"
            onAction={onRefresh}
          />
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        hasMore && !error ? <SkeletonList rowCount={1} leadingSize={size.thumbnail} /> : null
      }
      keyExtractor={row => row.key}
      getItemType={row => (row.event ? 'event' : 'more')}
      renderScrollComponent={SheetScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const createStyles = ({ size, spacing }) => ({
  content: { paddingHorizontal: size.screenPadding, paddingBottom: spacing[4] },
  state: { paddingHorizontal: 0, paddingVertical: spacing[3] },
  moreRow: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: size.thumbnail + spacing[3],
  },
  moreLabel: { flex: 1 },
});
