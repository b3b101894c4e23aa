import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { CameraView } from './CameraView';

/** @param {import('../../ServicesContext').PhotoCameraProps} props */
export function PhotoCamera({ ref, isActive, facing = 'front', onError, style }) {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
        return { uri: `file://${filePath}`, name: 'photo.jpg', type: 'image/jpeg', size: null };
      },
    }),
    [output],
  );

  return (
    <CameraView
      device={facing}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
      style={style}
    />
  );
}
