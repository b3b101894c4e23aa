import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { selectPageItems } from '../../../api';
import {
  CategoryCover,
  Divider,
  EmptyState,
  getPaginationProps,
  ListRow,
  QueryView,
  ScreenList,
  SectionHeader,
  Skeleton,
  SkeletonList,
  Tag,
  Text,
} from '../../../components';
import { useHasRowArtwork, useStyles } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatOrdinal } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { formatXpGain } from '../standingText';

function formatEventDate({ event }, dateStyle) {
  return formatDate(event.startsAt, dateStyle, event.store.timeZone);
}

function isFirstOfMonth(entries, index) {
  return (
    index === 0 ||
    formatEventDate(entries[index], 'monthYear') !==
      formatEventDate(entries[index - 1], 'monthYear')
  );
}

/** `query` is the result of `useHistoryQuery`. */
export function HistoryList({ query }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width={120} height={24} style={styles.month} />
      <SkeletonList />
    </View>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {data => {
        const entries = selectPageItems(data);
        return (
          <ScreenList
            data={entries}
            keyExtractor={entry => entry.event.id}
            renderItem={({ item, index }) => (
              <HistoryRow entry={item} hasMonthHeading={isFirstOfMonth(entries, index)} />
            )}
            onRefresh={query.refetch}
            {...getPaginationProps(query)}
            emptyState={
              <EmptyState
                icon="trophy-outline"
                title="No results yet"
                message="Play your first event to get a placement, XP and a badge."
                actionLabel="Find events"
                onAction={() => navigation.navigate('Map')}
              />
            }
          />
        );
      }}
    </QueryView>
  );
}

const HistoryRow = memo(({ entry, hasMonthHeading }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const hasArtwork = useHasRowArtwork();
  const { event } = entry;
  return (
    <>
      {hasMonthHeading ? (
        <SectionHeader
          title={formatEventDate(entry, 'month')}
          subtitle={formatEventDate(entry, 'year')}
          style={styles.month}
        />
      ) : (
        <Divider />
      )}
      <ListRow
        leading={hasArtwork && <CategoryCover category={event.game.category} size={52} />}
        title={event.title}
        subtitle={joinDetails(formatEventDate(entry, 'weekdayDay'), event.store.name)}
        numberOfLines={2}
        trailing={<Outcome {...entry} />}
        hasChevron={false}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id, tab: 'standings' })}
      />
    </>
  );
});

function Outcome({ status, placement, playerCount, xpAwarded }) {
  const styles = useStyles(createStyles);
  if (status === 'no_show') {
    return (
      <View style={styles.outcome}>
        <Tag label="No-show" />
        <Text variant="bodySmall" tone="muted">
          0 XP
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.outcome}>
      <Text variant="headingSmall">
        {formatOrdinal(placement)}
        <Text variant="caption" tone="muted">{` of ${playerCount}`}</Text>
      </Text>
      <Text variant="label" tone="brand">
        {formatXpGain(xpAwarded)}
      </Text>
    </View>
  );
}

const createStyles = theme => ({
  skeleton: { paddingHorizontal: theme.size.screenPadding },
  month: { marginTop: theme.spacing[5], marginBottom: theme.spacing[1] },
  outcome: { maxWidth: '40%', alignItems: 'flex-end' },
});
