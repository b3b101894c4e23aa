import { useEffect, useRef, useState } from 'react';

import { CameraView } from './CameraView';
import { useQrCodeOutput } from './useQrCodeOutput';

/** @param {import('../../ServicesContext').CodeScannerProps} props */
export function CodeScanner({ isActive, isTorchOn = false, onCodeScanned, onError, style }) {
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = useQrCodeOutput(values =>
    values.filter(Boolean).forEach(value => onCodeScanned(value)),
  );

  // The `torchMode` prop would pass a rejected torch request to `onError`, which ends scanning.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {
        // Android rejects a request that a newer one replaces, as on a double tap.
      });
    }
  }, [isRunning, isTorchOn]);

  return (
    <CameraView
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[output]}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
