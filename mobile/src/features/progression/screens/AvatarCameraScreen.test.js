import { screen } from '@testing-library/react-native';

import { AvatarCameraScreen } from './AvatarCameraScreen';
import { renderScreen } from '../../../../testing';

test.each([
  ['granted', 'Take photo'],
  ['denied', 'Allow camera'],
  ['blocked', 'Open settings'],
])('a %s camera permission offers %p', async (status, name) => {
  const serviceOptions = {
    permissions: { camera: status },
    permissionResponses: { camera: status },
  };

  await renderScreen(AvatarCameraScreen, { serviceOptions });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
