import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';

import { Avatar, Icon, Touchable, useActionSheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme } from '../../../theme';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useAvatarEditor } from '../useAvatarEditor';

export function AvatarButton({ user }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { pickers } = useServices();
  const showActionSheet = useActionSheet();
  const isReachable = useIsServerReachable();
  const { isPending, replaceAvatar, removeAvatar } = useAvatarEditor();

  function showPhotoMenu() {
    const actions = [
      {
        label: 'Take a photo',
        icon: 'camera-outline',
        onPress: () => navigation.navigate('AvatarCamera'),
      },
      {
        label: 'Choose from gallery',
        icon: 'image-outline',
        onPress: () => replaceAvatar(pickers.pickImage),
      },
    ];
    if (user.avatarUrl) {
      actions.push({
        label: 'Remove photo',
        icon: 'trash-can-outline',
        destructive: true,
        onPress: removeAvatar,
      });
    }
    showActionSheet({
      title: 'Profile photo',
      message: isReachable
        ? 'Stores and other players can see it.'
        : 'Reconnect to change your photo.',
      actions: actions.map(action => ({ ...action, disabled: !isReachable })),
    });
  }

  return (
    <Touchable
      aria-label="Change profile photo"
      aria-busy={isPending}
      disabled={isPending}
      onPress={showPhotoMenu}
    >
      <Avatar name={user.displayName} avatarUrl={user.avatarUrl} size={64} highlighted />
      {isPending && (
        <ActivityIndicator aria-hidden color={color.fixed.white} style={styles.spinner} />
      )}
      <View style={styles.cameraMark}>
        <Icon name="camera" size={13} />
      </View>
    </Touchable>
  );
}

const createStyles = theme => ({
  spinner: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.fixed.overlay,
  },
  cameraMark: {
    position: 'absolute',
    right: -theme.spacing[1],
    bottom: -theme.spacing[0.5],
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    borderColor: theme.color.bg.card,
    backgroundColor: theme.color.bg.track,
  },
});
