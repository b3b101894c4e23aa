import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CodeScanner } from './CodeScanner';
import { PhotoCamera } from './PhotoCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/1.jpg' }) }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getCameraProps = () => Camera.mock.lastCall[0];

test('the scanner reports each readable code of a frame', () => {
  const onCodeScanned = jest.fn();
  render(<CodeScanner isActive onCodeScanned={onCodeScanned} />);

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    { rawValue: 'e1:token' },
    { rawValue: undefined },
  ]);

  expect(onCodeScanned.mock.calls).toEqual([['e1:token']]);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('a running camera with hasTorch=%s gets torchMode=%s', (hasTorch, expectedMode) => {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<CodeScanner isActive isTorchOn />);

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(expectedMode);
});

test('the torch is not set before the camera runs', () => {
  useCameraDevice.mockReturnValue({ hasTorch: true });

  render(<CodeScanner isActive />);

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('a photo has a file URI', async () => {
  const ref = createRef();
  render(<PhotoCamera ref={ref} isActive />);

  expect(await ref.current.takePhoto()).toMatchObject({
    uri: 'file:///cache/1.jpg',
    type: 'image/jpeg',
  });
});
