import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Footer,
  Header,
  IconButton,
  Screen,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useIsForeground } from '../../../runtime/useIsForeground';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { useStyles } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useAvatarEditor } from '../useAvatarEditor';

export function AvatarCameraScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { camera, pickers } = useServices();
  const permission = usePermission('camera');
  const { requestPermission } = permission;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isReachable = useIsServerReachable();
  const { isPending, replaceAvatar } = useAvatarEditor();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('front');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraAvailable = permission.status === 'granted' && !hasCameraFailed;

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  async function saveAvatar(getPhoto) {
    if ((await replaceAvatar(getPhoto)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!isCameraAvailable) {
    return (
      <Screen edges={['top', 'bottom']}>
        <Header leading="close" title="Profile photo" />
        {permission.status && (
          <CameraUnavailable
            permission={permission}
            onChooseFromGallery={() => saveAvatar(pickers.pickImage)}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        leading="close"
        title="Profile photo"
        trailing={
          <IconButton
            icon="camera-flip-outline"
            label="Switch camera"
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        }
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.viewfinder}>
          <camera.PhotoCamera
            ref={cameraRef}
            facing={facing}
            isActive={isFocused && isForeground}
            onError={() => setHasCameraFailed(true)}
            style={styles.camera}
          />
          <View style={styles.guide} />
        </View>
        <Text tone="muted" align="center">
          You can crop it in the next step.
        </Text>
      </ScreenScrollView>
      <Footer note={<ConnectionBanner message="Offline – reconnect to save a photo" />}>
        <Button
          label="Take photo"
          icon="camera"
          disabled={!isReachable}
          loading={isPending}
          onPress={() => saveAvatar(() => cameraRef.current.takePhoto())}
        />
      </Footer>
    </Screen>
  );
}

function CameraUnavailable({ permission, onChooseFromGallery }) {
  const { permissions } = useServices();
  const accessMessage = 'Allow the camera to take a photo, or choose one that you already have.';
  const content = {
    granted: { title: 'The camera didn’t start', message: 'Another app may be using it.' },
    denied: {
      title: 'Camera access is off',
      message: accessMessage,
      secondaryLabel: 'Allow camera',
      onSecondaryAction: permission.requestPermission,
    },
    blocked: {
      title: 'Camera access is off',
      message: accessMessage,
      secondaryLabel: 'Open settings',
      onSecondaryAction: () => permissions.openSettings(),
    },
  }[permission.status];
  return (
    <ScreenScrollView>
      <EmptyState
        plain
        icon="camera-off-outline"
        actionLabel="Choose from gallery"
        actionIcon="image-outline"
        onAction={onChooseFromGallery}
        {...content}
      />
    </ScreenScrollView>
  );
}

const createStyles = theme => ({
  content: { justifyContent: 'center' },
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.color.bg.control,
  },
  camera: { flex: 1 },
  guide: {
    position: 'absolute',
    inset: theme.spacing[4],
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: theme.color.brand.fill,
    pointerEvents: 'none',
  },
});
