import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, CategoryCover, Screen, ScreenScrollView, Text } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { BadgeSpotlight, Confetti } from '../components/Celebration';
import { useBadgesQuery, useMarkBadgeSeenMutation, useProgressQuery } from '../queries';
import { isBadgeUnseen } from '../useBadgeCelebration';

const MIN_HEIGHT_FOR_LARGE_BADGE = 760;
const MESSAGES = {
  'first-tournament': eventTitle => `${eventTitle} was your first. Here’s to many more.`,
  'five-events': eventTitle => `${eventTitle} made it five events. You’re a regular now.`,
  'three-games': eventTitle => `${eventTitle} made it three different games. Nice range.`,
  'first-place': eventTitle => `You won ${eventTitle}. Enjoy it.`,
  'twenty-five-events': eventTitle => `${eventTitle} made it 25 events. That’s dedication.`,
};

function getMessage({ id, eventTitle, description }) {
  return eventTitle && id in MESSAGES ? MESSAGES[id](eventTitle) : description;
}

export function BadgeEarnedScreen({ navigation, route }) {
  const { badgeId } = route.params;
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const { haptics } = useServices();
  const { mutate: markBadgeSeen } = useMarkBadgeSeenMutation();
  const badges = useBadgesQuery().data;
  const badge = badges.find(({ id }) => id === badgeId);
  const nextBadge = badges.find(item => item !== badge && isBadgeUnseen(item));

  useEffect(() => {
    markBadgeSeen(badgeId);
    haptics.triggerFeedback('success');
  }, [badgeId, haptics, markBadgeSeen]);

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenScrollView key={badgeId} tabIndex={0} contentContainerStyle={styles.content}>
        <BadgeSpotlight
          badgeId={badgeId}
          size={height / fontScale < MIN_HEIGHT_FOR_LARGE_BADGE ? 88 : 200}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong" tone="brand" align="center">
            Badge earned
          </Text>
          <Text role="heading" variant="display" align="center">
            {badge.name}
          </Text>
          <Text tone="muted" align="center">
            {getMessage(badge)}
          </Text>
        </View>
        {badgeId === 'three-games' && <PlayedGames count={badge.target} />}
      </ScreenScrollView>
      <View style={styles.actions}>
        <Button
          label="Continue"
          onPress={() =>
            nextBadge ? navigation.setParams({ badgeId: nextBadge.id }) : navigation.goBack()
          }
        />
        {!nextBadge && (
          <Button
            variant="ghost"
            label="See all badges"
            onPress={() => navigation.popTo('PlayerTabs', { screen: 'Profile' })}
          />
        )}
      </View>
      <Confetti key={`confetti-${badgeId}`} />
    </Screen>
  );
}

function PlayedGames({ count }) {
  const styles = useStyles(createStyles);
  const games = useProgressQuery().data?.games ?? [];
  return (
    <View style={styles.games}>
      {games.slice(0, count).map(({ gameId, gameName, category }) => (
        <View key={gameId} style={styles.game}>
          <CategoryCover category={category} size={32} />
          <Text variant="label" numberOfLines={1} style={styles.gameName}>
            {gameName}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = theme => ({
  content: { paddingBottom: theme.spacing[3] },
  texts: { gap: theme.spacing[1.5], paddingHorizontal: theme.spacing[4] },
  games: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: theme.spacing[2],
    columnGap: theme.spacing[4],
  },
  game: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
  gameName: { flexShrink: 1 },
  actions: {
    minHeight: 2 * theme.size.button,
    marginHorizontal: theme.size.screenPadding,
    marginVertical: theme.spacing[2],
  },
});
