import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Touchable, useActionSheet } from '../../../components';

/**
 * Wraps a player's entry in a list. Pressing another account offers to report its name or photo.
 *
 * @param {{player: {userId: string | null, displayName: string, avatarUrl: string | null}}} props
 */
export function ReportablePlayer({ player, label, isCurrentUser, ...props }) {
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const { userId, displayName, avatarUrl } = player;

  function showReportMenu() {
    const openReport = targetType =>
      navigation.navigate('Report', { targetType, userId, subject: displayName });
    const actions = [
      { label: 'Report name', icon: 'flag-outline', onPress: () => openReport('player_name') },
    ];
    if (avatarUrl) {
      actions.push({
        label: 'Report photo',
        icon: 'image-remove',
        onPress: () => openReport('player_photo'),
      });
    }
    showActionSheet({ title: displayName, actions });
  }

  return userId && !isCurrentUser ? (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows report options"
      onPress={showReportMenu}
      {...props}
    />
  ) : (
    <View accessible role="group" aria-label={label} {...props} />
  );
}
