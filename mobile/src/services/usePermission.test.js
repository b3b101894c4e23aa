import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesProvider } from './ServicesContext';
import { usePermission } from './usePermission';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

async function renderCameraPermission(status) {
  const services = createFakeServices({ permissions: { camera: status } });
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  const { result } = renderHook(() => usePermission('camera'), { wrapper });
  await act(async () => {});
  return { result, services };
}

test('a request updates the status', async () => {
  const { result } = await renderCameraPermission('denied');

  await act(() => result.current.requestPermission());

  expect(result.current.status).toBe('granted');
});

test('a change in the system settings is read on return to the foreground', async () => {
  const { result, services } = await renderCameraPermission('blocked');
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  services.controls.setPermission('camera', 'granted');

  await act(async () => handleAppState('active'));

  expect(result.current.status).toBe('granted');
});
