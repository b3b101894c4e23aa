import { Camera, MapView } from '@rnmapbox/maps';
import { Children, useImperativeHandle, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { toPosition } from './coordinates';
import { createMapStyle } from './createMapStyle';
import { useMapboxCamera } from './useMapboxCamera';
import { useTheme } from '../../../theme';

const LOGO_WIDTH = 88;

// iOS removes and re-adds a reordered marker, which then stays hidden until the camera moves.
const sortByKey = children =>
  Children.toArray(children).sort((first, second) => (first.key < second.key ? -1 : 1));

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
  const { moveCamera, mapProps, cameraProps } = useMapboxCamera({ initialCamera, onCameraIdle });
  useImperativeHandle(ref, () => ({ moveCamera }));

  if (!isReady) {
    return null;
  }

  const logoPosition = { bottom: attributionOffset + theme.spacing[2], left: theme.spacing[4] };
  return (
    <MapView
      {...mapProps}
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Android's surface view cannot be clipped, and hides the markers in an edge-to-edge window.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      logoPosition={logoPosition}
      attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
      onPress={feature => onPress?.(toPosition(feature.geometry.coordinates))}
    >
      <Camera {...cameraProps} />
      {sortByKey(children)}
    </MapView>
  );
}
