import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createEmitter } from '../../src/services/createEmitter';

export function createFakeCamera({ takePhoto }) {
  const codes = createEmitter();
  const errors = createEmitter();

  function useCameraErrors(onError) {
    useEffect(() => errors.subscribe(error => onError?.(error)), [onError]);
  }

  function CodeScanner({ isActive, onCodeScanned, onError, style }) {
    useCameraErrors(onError);
    useEffect(
      () => (isActive ? codes.subscribe(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );
    return <View testID="code-scanner" style={style} />;
  }

  function PhotoCamera({ ref, onError, style }) {
    useCameraErrors(onError);
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    return <View testID="photo-camera" style={style} />;
  }

  return {
    service: { CodeScanner, PhotoCamera },
    controls: {
      scanCode(value) {
        codes.emit(value);
      },
      isScannerActive: codes.hasListeners,
      failCamera() {
        errors.emit(new Error('The fake camera failed'));
      },
    },
  };
}
