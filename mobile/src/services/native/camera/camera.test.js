import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CodeScanner } from './CodeScanner';
import { PhotoCamera } from './PhotoCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  useObjectOutput: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/1.jpg' }) }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

let controller;

const startCamera = () => act(async () => Camera.mock.lastCall[0].onStarted());

const scanFrame = Platform.select({
  android: values =>
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(
      values.map(rawValue => ({ rawValue })),
    ),
  ios: values =>
    useObjectOutput.mock.lastCall[0].onObjectsScanned(values.map(value => ({ value }))),
});

beforeEach(() => {
  controller = { device: { hasTorch: true }, setTorchMode: jest.fn(async () => {}) };
  Camera.mockImplementation(function MockCamera({ ref }) {
    useImperativeHandle(ref, () => ({ controller }));
    return null;
  });
});

test('the scanner reports each readable code of a frame', () => {
  const onCodeScanned = jest.fn();
  render(<CodeScanner isActive onCodeScanned={onCodeScanned} />);

  scanFrame(['e1:token', undefined]);

  expect(onCodeScanned.mock.calls).toEqual([['e1:token']]);
});

test('the scanner reports to its latest handler', () => {
  const onCodeScanned = jest.fn();
  const { rerender } = render(<CodeScanner isActive onCodeScanned={jest.fn()} />);
  rerender(<CodeScanner isActive onCodeScanned={onCodeScanned} />);

  scanFrame(['e1:token']);

  expect(onCodeScanned).toHaveBeenCalledWith('e1:token');
});

test.each([
  [true, [['on']]],
  [false, []],
])('a running camera with hasTorch=%s gets the torch calls %j', async (hasTorch, expectedCalls) => {
  controller.device.hasTorch = hasTorch;
  render(<CodeScanner isActive isTorchOn />);

  await startCamera();

  expect(controller.setTorchMode.mock.calls).toEqual(expectedCalls);
});

test('the torch is not set before the camera runs', () => {
  render(<CodeScanner isActive isTorchOn />);

  expect(controller.setTorchMode).not.toHaveBeenCalled();
});

test('a rejected torch request is not a camera failure', async () => {
  const onError = jest.fn();
  controller.setTorchMode.mockRejectedValue(new Error('OperationCanceledException'));
  render(<CodeScanner isActive isTorchOn onError={onError} />);

  await startCamera();

  expect(controller.setTorchMode).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('a photo has a file URI', async () => {
  const ref = createRef();
  render(<PhotoCamera ref={ref} isActive />);

  expect(await ref.current.takePhoto()).toMatchObject({
    uri: 'file:///cache/1.jpg',
    type: 'image/jpeg',
  });
});
