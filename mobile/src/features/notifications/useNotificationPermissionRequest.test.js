import { act } from '@testing-library/react-native';

import { useNotificationPermissionRequest } from './useNotificationPermissionRequest';
import { renderAppHook } from '../../../testing';

test('prompts on the first call only', async () => {
  const { result, services } = await renderAppHook(useNotificationPermissionRequest);

  await act(result.current);
  await act(result.current);

  expect(services.controls.getCalls('permissions.requestPermission')).toEqual([['notifications']]);
});
