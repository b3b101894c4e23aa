import { Camera } from 'react-native-vision-camera';

/** Android's default preview surface supports neither rounded corners nor layered views. */
export function CameraView(props) {
  return <Camera implementationMode="compatible" {...props} />;
}
