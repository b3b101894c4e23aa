import { Camera, MapView } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { toCoordinates, toPosition } from './coordinates';
import { createMapStyle } from './createMapStyle';
import { useTheme } from '../../../theme';

// The library's `onMapIdle` also waits for tiles, which can take seconds on a slow network.
const CAMERA_IDLE_DELAY_MS = 120;
const LOGO_WIDTH = 88;

/**
 * @param {import('../../ServicesContext').MapViewProps & { isReady: boolean }} props
 * `isReady` says that the access token is set; Android throws when the map mounts before that.
 */
export function MapboxView({
  ref,
  isReady,
  initialCamera,
  onCameraIdle,
  onPress,
  attributionOffset = 0,
  isInteractive = true,
  children,
}) {
  const theme = useTheme();
  const styleJson = useMemo(() => JSON.stringify(createMapStyle(theme)), [theme]);
  const [defaultCamera, setDefaultCamera] = useState(initialCamera);
  const cameraRef = useRef(null);
  const idleTimeoutRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs = 0) {
        if (cameraRef.current === null) {
          setDefaultCamera(current => ({ ...current, ...camera }));
          return;
        }
        cameraRef.current.setCamera({
          centerCoordinate: camera.center && toCoordinates(camera.center),
          zoomLevel: camera.zoom,
          animationDuration: durationMs,
          animationMode: durationMs > 0 ? 'easeTo' : 'none',
        });
      },
    }),
    [],
  );
  useEffect(() => () => clearTimeout(idleTimeoutRef.current), []);

  function handleCameraChanged({ properties }) {
    clearTimeout(idleTimeoutRef.current);
    idleTimeoutRef.current = setTimeout(
      () => onCameraIdle?.({ center: toPosition(properties.center), zoom: properties.zoom }),
      CAMERA_IDLE_DELAY_MS,
    );
  }

  if (!isReady) {
    return null;
  }

  const logoPosition = { bottom: attributionOffset + theme.spacing[2], left: theme.spacing[4] };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // A texture view can be clipped and animated with its screen on Android.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      logoPosition={logoPosition}
      attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
      tintColor={theme.color.map.label}
      onCameraChanged={handleCameraChanged}
      onPress={feature => onPress?.(toPosition(feature.geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{
          centerCoordinate: toCoordinates(defaultCamera.center),
          zoomLevel: defaultCamera.zoom,
        }}
      />
      {children}
    </MapView>
  );
}
