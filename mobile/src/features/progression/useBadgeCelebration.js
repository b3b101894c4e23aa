import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBadgesQuery } from './queries';

export function isBadgeUnseen({ earnedAt, isSeen }) {
  return earnedAt !== null && !isSeen;
}

/**
 * Opens the celebration of each earned badge that the player has not seen, once the calling screen
 * has the focus. It waits for a successful fetch, because another device may have shown the badge.
 */
export function useBadgeCelebration() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: badges, isSuccess, isFetching } = useBadgesQuery();
  const badge = isSuccess && !isFetching ? badges.find(isBadgeUnseen) : null;

  useEffect(() => {
    if (isFocused && badge) {
      navigation.navigate('BadgeEarned', { badgeId: badge.id });
    }
  }, [badge, isFocused, navigation]);
}
