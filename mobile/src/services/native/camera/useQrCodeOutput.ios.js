import { useCallback, useEffect, useRef } from 'react';
import { useObjectOutput } from 'react-native-vision-camera';

// A new array would make the library rebuild its output on every render.
const OBJECT_TYPES = ['qr'];

/** @param {(values: (string | undefined)[]) => void} onCodesScanned Gets the codes of one frame. */
export function useQrCodeOutput(onCodesScanned) {
  const listenerRef = useRef(onCodesScanned);
  useEffect(() => {
    listenerRef.current = onCodesScanned;
  });
  // The library replaces its native callback without a lock, so the callback must never change.
  const onObjectsScanned = useCallback(
    codes => listenerRef.current(codes.map(code => code.value)),
    [],
  );
  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
}
