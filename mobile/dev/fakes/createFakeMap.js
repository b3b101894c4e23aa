import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { createEmitter } from '../../src/services/createEmitter';

/** A map without drawing: it mounts its markers as plain views. */
export function createFakeMap() {
  const movements = createEmitter();
  const presses = createEmitter();
  const drags = createEmitter();

  function MapView({ ref, initialCamera, onCameraIdle, onPress, style, children }) {
    const cameraRef = useRef(initialCamera);
    useImperativeHandle(ref, () => ({ moveCamera: movements.emit }), []);
    useEffect(
      () =>
        movements.subscribe(camera => {
          cameraRef.current = { ...cameraRef.current, ...camera };
          onCameraIdle?.(cameraRef.current);
        }),
      [onCameraIdle],
    );
    useEffect(() => presses.subscribe(position => onPress?.(position)), [onPress]);
    return (
      <View testID="map" style={style}>
        {children}
      </View>
    );
  }

  function Marker({ children }) {
    return <View testID="map-marker">{children}</View>;
  }

  function DraggableMarker({ onDragEnd, children }) {
    useEffect(() => drags.subscribe(onDragEnd), [onDragEnd]);
    return <View testID="draggable-marker">{children}</View>;
  }

  return {
    service: { MapView, Marker, DraggableMarker, RadiusCircle: () => null },
    controls: { moveMap: movements.emit, pressMap: presses.emit, dragMarker: drags.emit },
  };
}
