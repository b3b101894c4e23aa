import { createNativeServices } from './createNativeServices';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

const mockLoadCamera = jest.fn(() => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration() {} }));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-brightness-newarch', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion() {} }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => mockLoadCamera());
jest.mock('react-native-vision-camera-barcode-scanner', () => mockLoadCamera());

beforeEach(() => mockLoadCamera.mockClear());

test('the camera libraries are not evaluated at start', () => {
  jest.isolateModules(() => require('./createNativeServices').createNativeServices({}));

  expect(mockLoadCamera).not.toHaveBeenCalled();
});

test('every function of the fakes has a native counterpart', () => {
  const nativeServices = createNativeServices({});
  const { controls, ...fakeServices } = createFakeServices();

  const missingNames = Object.entries(fakeServices).flatMap(([serviceName, service]) =>
    Object.keys(service).filter(name => typeof nativeServices[serviceName][name] !== 'function'),
  );

  expect(missingNames).toEqual([]);
});
