import { useState } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would make the library rebuild its output on every render.
const BARCODE_FORMATS = ['qr-code'];

// The next frame follows within milliseconds, so one that cannot be read is not a failure.
function skipFrame() {}

/** @param {import('../../ServicesContext').CodeScannerProps} props */
export function CodeScanner({ isActive, isTorchOn = false, onCodeScanned, onError, style }) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes.filter(barcode => barcode.rawValue)) {
        onCodeScanned(rawValue);
      }
    },
    onError: skipFrame,
  });

  // Setting any torch mode fails on a camera that is stopped or has no torch.
  const canSetTorch = isActive && isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
