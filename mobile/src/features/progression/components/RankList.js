import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';

import {
  CategoryCover,
  Divider,
  IconTile,
  ListRow,
  SectionHeader,
  SkeletonList,
  Text,
} from '../../../components';
import { useHasRowArtwork } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';

/** `query` is the result of `useRanksQuery`, which is disabled until a position is known. */
export function RankList({ query }) {
  const navigation = useNavigation();
  const openMap = () => navigation.navigate('Map');

  function renderContent() {
    if (!query.isEnabled) {
      return (
        <Notice
          icon="map-marker-outline"
          title="Where do you play?"
          subtitle="Set your location on the map to see your rank."
          onPress={openMap}
        />
      );
    }
    if (!query.data) {
      return query.isError ? (
        <Notice
          icon="refresh"
          title="Your rank didn’t load"
          subtitle="Tap to try again."
          onPress={() => query.refetch()}
        />
      ) : (
        <SkeletonList rowCount={2} leadingSize={44} />
      );
    }
    if (query.data.length === 0) {
      return (
        <Notice
          icon="podium"
          title="Not ranked yet"
          subtitle="Find an event and earn your first XP."
          onPress={openMap}
        />
      );
    }
    return query.data.map((gameRank, index) => (
      <Fragment key={gameRank.gameId}>
        {index > 0 && <Divider />}
        <RankRow
          {...gameRank}
          onPress={() =>
            navigation.navigate('Leaderboard', {
              gameId: gameRank.gameId,
              gameName: gameRank.gameName,
            })
          }
        />
      </Fragment>
    ));
  }

  return (
    <View>
      <SectionHeader title="Your rank" detail="Players within 50 km" />
      {renderContent()}
    </View>
  );
}

function Notice({ icon, ...rowProps }) {
  return <ListRow leading={<IconTile icon={icon} />} {...rowProps} />;
}

function RankRow({ gameName, category, xp, rank, playerCount, onPress }) {
  const hasArtwork = useHasRowArtwork();
  return (
    <ListRow
      leading={hasArtwork && <CategoryCover category={category} size={44} />}
      title={gameName}
      subtitle={`${formatNumber(xp)} XP`}
      accessibilityHint="Opens the top 50"
      onPress={onPress}
      trailing={
        <View>
          <Text variant="headingSmall" align="right">{`#${formatNumber(rank)}`}</Text>
          <Text
            variant="caption"
            tone="muted"
            align="right"
          >{`of ${formatNumber(playerCount)}`}</Text>
        </View>
      }
    />
  );
}
